title:
  en: Write messages that get answered
  zh: 写出有人回的工作消息
summary:
  en: Email, chat and progress updates that are easy to act on.
  zh: 邮件、群消息和进度汇报，让人看完就知道该做什么。
category: communication
competency: communication
points: 15
cover:
  motif: envelope
  palette: ocean
  backdrop: dots
lessons:
  - kind: video
    title:
      en: Ask in one message
      zh: 一条消息说完
    body:
      en: |
        “Are you there?” makes the other person reply just to learn what you want. Put everything in the first message.
        - Request: what you need.
        - Context: just enough to act.
        - Deadline: when, and why then.
        > Hi Wang, could you approve the attached order by three today? It is ¥4,200 for packaging, within budget. After three, delivery slips to next week.
        ! Rewrite your last request so that “yes” would be a complete reply.
      zh: |
        一句“在吗”，逼得对方先回复才能知道你要干什么。第一条消息就把事情说完。
        - 请求：需要对方做什么。
        - 背景：够他做决定就行。
        - 期限：什么时候要，为什么。
        > 王经理，附件的订单麻烦今天三点前审批。是包装材料，4200 元，在预算内。过了三点就要下周才能到货。
        ! 改写你最近的一次请求，让对方回一个“好”就够了。
  - title:
      en: Email that can be skimmed
      zh: 让邮件一扫就懂
    body:
      en: |
        The subject should carry the action and the date: “Approve by Friday: March training budget”. Put the request in the first two lines, since that is all a phone shows. Keep to one topic, and number your questions so that each gets an answer.
        People in “To” must act; people in “Cc” only need to know. Do not copy someone’s manager to apply pressure. If there is an attachment, give its conclusion in the body.
        > I recommend supplier B: 5% dearer, but a week faster. The comparison is attached. Two questions: 1. Do you agree? 2. May I sign this week?
        ! Rewrite the subjects of your last three emails.
      zh: |
        主题里写明动作和日期，比如“请周五前审批：三月培训预算”。请求放在头两行，手机上只显示这么多。一封邮件只谈一件事，问题要编号，才不会漏答。
        收件人是要行动的人，抄送的是只需知情的人。别靠抄送对方领导来施压。有附件时，把结论写在正文里。
        > 建议选 B 供应商：贵 5%，但快一周，对比表见附件。请确认两点：一、是否同意；二、本周能否签约。
        ! 把你最近三封邮件的主题重写一遍。
  - title:
      en: The progress update
      zh: 进度汇报怎么写
    body:
      en: |
        A manager reads an update to learn whether they must do anything. A diary of your week does not tell them. Begin with the status: on track, at risk or late. Then give what was finished, what is next and what you need.
        Report “at risk” as soon as it is true. A project that is fine every week and late on the last day costs more trust than the delay itself. Send it at the same time each week, before anyone asks.
        > At risk. Six of ten shops are installed; two more follow this week. The last two have no network yet. I need you to call the landlord by Wednesday to keep the date.
        ! Write this week’s update in four sentences.
      zh: |
        主管看汇报，是想知道自己需不需要出手，流水账回答不了这个问题。先亮状态：正常、有风险，还是已延期。再写完成了什么、下一步是什么、需要什么支持。
        一有风险就如实说。周周报“正常”、最后一天才说延期，比延期本身更伤信任。每周固定时间发，别等人来问。
        > 有风险。十家门店已装好六家，本周再装两家，最后两家还没通网。要保住工期，需要您周三前和物业沟通一下。
        ! 用四句话写出本周的汇报。
  - title:
      en: Follow up without friction
      zh: 催进度不伤和气
    body:
      en: |
        Silence usually means busy, not unwilling. Repeat the request so that they need not scroll, say what is waiting on it, and make the answer easier with a suggestion.
        After two reminders, change the channel. Do the same when a thread has gone three rounds or turned sharp: text makes neutral words sound cold. Call, then write down what you agreed. Never send a message while you are angry.
        > A reminder about the poster, which goes to print at ten tomorrow. I suggest version two. If you are short of time, just reply “2” and I’ll do the rest.
        ! Follow up one unanswered request with a suggested answer.
      zh: |
        对方没回，多半是忙，不是不愿意。把请求再说一遍，省得他往上翻；说明什么事在等这个回复；再给个建议，让他好回答。
        催两次还没动静，就换个渠道。来回三轮还没说清，或者语气开始不对，也一样，文字容易把中性的话变冷。打个电话，再把结论写下来。生气的时候别发消息。
        > 提醒一下，海报明早十点要送印。我建议用第二版，您忙的话回个“2”就行，后面我来办。
        ! 挑一条没收到回复的请求，带上建议再跟进一次。
