title:
  en: Do well in a video interview
  zh: 视频面试不慌张
summary:
  en: Set up your phone, use your thinking time and recover from a stumble.
  zh: 架好手机，用好思考时间，卡壳也能接回来。
category: interviewing
points: 15
cover:
  motif: camera
  palette: ocean
  backdrop: beam
lessons:
  - kind: video
    title:
      en: Set up in five minutes
      zh: 五分钟布置好
    body:
      en: |
        You need no equipment beyond a phone and a stack of books.
        - Sound: choose a small, quiet room and turn off the fan.
        - Light: face a window. Never sit with it behind you.
        - Height: put the lens at eye level, an arm’s length away.
        - Phone: charge it, free some storage and silence calls.
        > I’m recording an interview until half past three. Please don’t knock or run the washing machine.
        ! Record ten seconds and play it back. Can you hear every word?
      zh: |
        一部手机加一摞书，设备就齐了。
        - 声音：选安静的小房间，关掉风扇。
        - 光线：面朝窗户，不要背光。
        - 高度：镜头与眼睛齐平，距离约一臂。
        - 手机：充好电，留出存储空间，开启勿扰。
        > 我要录面试，三点半结束，这段时间先别敲门，也别开洗衣机。
        ! 试录十秒再回放，每个字都听得清吗？
  - title:
      en: Talk to a lens
      zh: 对着镜头说话
    body:
      en: |
        Without a nodding listener, most people speed up and go flat. Picture one friendly colleague just behind the lens and explain it to them. Look at the lens for your first and last sentences; in between, glancing away to think is natural.
        Put three keywords on a note beside the camera, never full sentences, because reading shows in both eyes and voice. Signpost your answer, since nobody can interrupt to ask where you are going.
        > I did two things. First, I called the supplier. Second, I changed the schedule. The result was a delay of one day instead of five.
        ! Record one answer, then listen without looking. Count the signposts.
      zh: |
        对面没人点头，多数人会越说越快、越说越平。想象镜头后面坐着一位友善的同事，你是在讲给他听。开头和结尾看着镜头，中间思考时视线移开很正常。
        在镜头旁贴三个关键词，别写整句，念稿从眼神和语气里都看得出来。没人能打断你提问，所以要自己把层次标出来。
        > 我做了两件事：第一，联系供应商；第二，调整排期。结果原本五天的延误缩短到了一天。
        ! 录一段回答，只听不看，数一数有几处交代层次的话。
  - title:
      en: Use the time limit
      zh: 用好答题时间
    body:
      en: |
        A three-minute limit is a ceiling, not a target. A complete answer usually takes one to two minutes; twenty seconds leaves nothing to assess.
        Before recording, find the question’s verb. “Tell me about a time” needs a real event. “How would you” needs steps and reasons. Choose your example and your last sentence, then begin. Where answers are scored from a transcript, only what you say counts, so say the numbers and name the tools.
        > The short answer is that I would stop the line first. I’ll explain why, and then give an example from last year.
        ! Give yourself fifteen seconds to plan an answer: one example, two actions, one result.
      zh: |
        三分钟是上限，不是任务量。完整的回答一般一到两分钟；只讲二十秒，对方就没有东西可评。
        开录之前先听清问法。“讲一次经历”要的是真事，“你会怎么做”要的是步骤和理由。想好用哪个例子、用哪句话收尾，再开口。按文字记录评分时，说出来的才算数，所以数字和工具名称都要讲明。
        > 简单说，我会先停线。我先讲原因，再举一个去年的例子。
        ! 给自己十五秒打腹稿：一个例子、两个动作、一个结果。
  - title:
      en: Recover from a stumble
      zh: 卡壳了怎么办
    body:
      en: |
        A slip matters much less than what you do next. Stop, breathe out and restart the sentence. One correction is enough, with no long apology.
        If your mind goes blank, summarise what you have said, and the next point usually follows. Save a retake for an answer that missed the question or could not be heard. In a live call, get a phone number beforehand in case the connection drops.
        > Let me put that more clearly. So far I had found the cause. The next step was to tell the client.
        ! In practice, stop on purpose for three seconds in mid-answer, then carry on.
      zh: |
        口误本身不要紧，要紧的是接下来怎么办。停下，呼一口气，把这句话重说一遍。纠正一次就够，不必反复道歉。
        脑子一片空白时，先小结刚才讲了什么，下一点往往就想起来了。重录机会留给答非所问或听不清的情况。如果是实时连线，提前要一个电话号码，以防掉线。
        > 我换个说法。到这里，原因已经找到了，下一步就是通知客户。
        ! 练习时故意在中途停三秒，再接着讲完。
