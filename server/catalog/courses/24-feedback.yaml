title:
  en: Give and take feedback
  zh: 给出反馈，接住批评
summary:
  en: Say the difficult thing kindly, and get something useful from criticism.
  zh: 难听的话好好说，别人的批评听出价值。
category: communication
competency: leadership
points: 20
cover:
  motif: speech
  palette: teal
  backdrop: hills
lessons:
  - kind: video
    title:
      en: Describe, do not label
      zh: 说行为，不贴标签
    body:
      en: |
        “You’re careless” is a verdict, and people argue with verdicts. Describe what a camera would have seen.
        - Situation: when and where.
        - Behaviour: what they did or said.
        - Impact: what followed from it.
        > In yesterday’s client meeting, the slides had last year’s prices. We spent ten minutes correcting them and never reached the renewal. What happened?
        ! Turn one label that you use for a colleague into these three parts.
      zh: |
        “你太粗心”是下结论，人听到结论就想反驳。只描述摄像机拍得到的东西。
        - 情境：什么时候，在哪里。
        - 行为：他做了什么，说了什么。
        - 影响：造成了什么后果。
        > 昨天见客户时，演示文稿上是去年的价格。我们花了十分钟更正，续约的事没来得及谈。当时是什么情况？
        ! 把你给某位同事贴过的一个标签，改写成这三部分。
  - title:
      en: Agree what changes
      zh: 谈出一个改变
    body:
      en: |
        Give feedback within a day or two, in private, and on one subject. Do not bury it between compliments: the person either misses the message or learns to distrust your praise.
        After describing it, listen. Someone who did not know the standard needs to be told it, someone who cannot meet it needs practice, and someone with no time needs different priorities. Let them propose the fix, set a date, and notice aloud when it improves.
        > What would stop this next time? Good: you’ll take prices from the live sheet on the morning of the meeting. Let’s look at it after Thursday’s.
        ! Plan a conversation with one example, one question and one follow-up date.
      zh: |
        反馈要在一两天内、私下给，一次只谈一件事。别把它夹在两句表扬中间，对方要么没听出重点，要么从此不信你的表扬。
        说完事实，就听他讲。不知道标准的，要讲清标准；做不到的，要安排练习；没时间的，要调整优先级。让他自己提办法，约好时间，有进步就当面说出来。
        > 你觉得下次怎么避免？好，那就开会当天早上从最新价格表里取数。周四的会开完，我们再看看。
        ! 准备一次谈话：一个事例、一个问题、一个回顾日期。
  - title:
      en: Praise that teaches
      zh: 让表扬也有信息量
    body:
      en: |
        “Good job” is pleasant and teaches nothing. Name the action and its effect, and the person knows what to repeat. Praise choices and methods, which they control, more than talent.
        Look for work that is invisible when done well: the tidy handover, the risk raised early, the question that prevented rework. Some people enjoy public thanks and others dread it, so ask. A note to their manager suits almost everyone.
        > You rang the customer before she noticed the delay. That is why she kept the order. I’ve mentioned it to the manager.
        ! Send one specific piece of praise today, with no “but” in it.
      zh: |
        “干得不错”听着舒服，却什么也没教。说出具体的做法和效果，对方才知道该保持什么。多夸他能控制的选择和方法，少夸天赋。
        留意那些做好了反而看不见的工作：清楚的交接、提早报告的风险、避免了返工的一次提问。有人喜欢当众表扬，有人很怕，不妨问一问。向他的主管提一句，几乎人人受用。
        > 客户还没发现延误，你就先打了电话，这一单就是这样保住的。我已经跟经理说了。
        ! 今天给出一次具体的表扬，后面不带“但是”。
  - title:
      en: Receive criticism
      zh: 接住批评
    body:
      en: |
        Your first urge will be to explain. Put it off, and ask for an example and for what good would have looked like. Repeat it back. Understanding is not the same as agreeing, and you may take a day to think.
        Badly delivered feedback can still be partly right, so look for that part. Then report what you changed, which few people do and every manager remembers. Insults and humiliation are not feedback, and you may say so.
        > When you say that I should be more proactive, could you give me a recent example? What would you have liked me to do at that point?
        ! Ask someone: “What is one thing that would have made that better?”
      zh: |
        你的第一反应多半是解释。先忍住，请对方举个例子，问问怎样才算好，再复述一遍。听懂不等于同意，你可以想一天再回应。
        说得难听的意见，也可能有对的部分，把那部分找出来。之后主动告诉对方你改了什么，这样做的人很少，所以主管都记得住。至于辱骂和羞辱，那不是反馈，你可以明确指出来。
        > 您说希望我更主动一些，能举个最近的例子吗？当时您希望我怎么做？
        ! 找个人问一句：“这件事如果只改一处，你会改哪里？”
