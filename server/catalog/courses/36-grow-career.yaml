title:
  en: Keep growing after you settle in
  zh: 站稳之后，继续成长
summary:
  en: Choose a direction, take on harder work, find mentors and ask for promotion.
  zh: 选方向，接难活，找导师，谈晋升。
category: onboarding
competency: learning
points: 20
cover:
  motif: compass
  palette: forest
  backdrop: dots
lessons:
  - kind: video
    title:
      en: Choose a direction
      zh: 选一个方向
    body:
      en: |
        You do not need a ten-year plan. You need a good guess about the next two.
        - Energy: which tasks do you look forward to?
        - Strength: what do people come to you for?
        - Demand: which of those do employers pay for?
        > You moved from support into product work. Could I have fifteen minutes to ask what an ordinary week is like, and what you had to learn first?
        ! Find two people who do the job that you might want, and ask one of them.
      zh: |
        不需要十年规划，对未来两年有个靠谱的判断就够了。
        - 兴趣：哪些任务你愿意主动去做？
        - 长处：别人常为什么事来找你？
        - 需求：其中哪些是市场愿意付钱的？
        > 听说您是从客服转做产品的。能占用十五分钟，请教一下您平常一周都做什么、当初最先补的是什么吗？
        ! 找两位正在做你向往的工作的人，约其中一位聊聊。
  - title:
      en: Take a stretch assignment
      zh: 接一件够一够的事
    body:
      en: |
        Courses give you vocabulary; harder work gives you ability. Compare your skills with the next level’s and choose the largest gap. Then look for a task that is mostly familiar with one new part, and where a mistake can be repaired.
        Ask for it by name, since managers cannot guess. Agree who will review your work and what you will put down to make room. Be wary of extra work that is only more of the same.
        > I’d like to learn budgeting. Could I draft next quarter’s for our group, with you reviewing it? I’d hand the weekly stock report to Chen, who wants to learn that.
        ! Name one task in the next three months that would close your largest gap.
      zh: |
        课程给你的是概念，更难的工作才给你能力。对照上一级岗位的要求，找出最大的差距。再找一件大部分熟悉、只有一块是新的、出了错也能补救的任务。
        要点名去争取，主管猜不到你的心思。说好由谁把关，以及为此放下哪些事。只是数量更多的重复劳动，算不上锻炼。
        > 我想学做预算。下季度我们组的预算，能让我起草、您来把关吗？库存周报可以交给小陈，他正想学。
        ! 在未来三个月的工作里，找出一件能补上你最大差距的事。
  - title:
      en: Find mentors
      zh: 找到愿意指点你的人
    body:
      en: |
        “Will you be my mentor?” asks for an open-ended commitment. Ask one specific question instead. Someone two or three years ahead often helps more than an executive, because they remember the step that you are on.
        Bring your own thinking, keep to the time, and then do what almost nobody does: report what happened. That is what makes people want to help again. Use several advisers for different subjects, and pass on what you learn to someone newer.
        > Last month you suggested showing the cost first. I tried it, and the proposal was approved in one meeting. Thank you. May I ask you about the next stage some time?
        ! Tell someone whose advice you used how it turned out.
      zh: |
        一开口就问“您能当我的导师吗”，对方很难答应。不如请教一个具体的问题。比你早两三年的人，常常比高管更帮得上忙，因为他还记得你这一步是怎么走的。
        带着自己的思考去，不超时，然后做一件很少有人做的事：告诉他后来怎么样了。正是这一点让人愿意再帮你。不同的问题请教不同的人，学到的东西也传给更新的同事。
        > 上个月您建议我先讲成本，我照做了，方案一次就通过了，谢谢您。下一阶段的事，改天还能再请教吗？
        ! 找一位给过你建议的人，告诉他结果。
  - title:
      en: Ask for promotion
      zh: 开口谈晋升
    body:
      en: |
        Begin six months before decisions are made. Ask what the next level requires, who decides and when. Write down the answer, and collect evidence against each point.
        Make the case on the scope and results of your work, not on years served or a colleague’s salary. If the answer is “not yet”, ask exactly what is missing and set a date to look again. If you meet the conditions twice and they move twice, that is useful information about whether to stay.
        > I’d like to work towards senior technician this year. I already handle the night faults alone and have trained two people. What else would you need to see, and can we review it in June?
        ! Write the next level’s three main requirements, with your evidence for each.
      zh: |
        在评审前半年就开始准备。问清上一级的要求是什么、由谁决定、什么时候定。把答案记下来，逐条积累证据。
        用你承担的职责和做出的成果说话，而不是资历或同事的工资。如果答复是“再等等”，就问清具体还差什么，并约好下次评估的时间。如果你两次达标、标准两次变动，那就该认真考虑去留了。
        > 我今年想争取高级技师。目前夜班故障我已经能独立处理，也带出了两个人。您觉得还差哪些？六月份能再评估一次吗？
        ! 写下上一级岗位的三项主要要求，以及你各有什么证据。
