title:
  en: Plan a project that ends on time
  zh: 让项目按时收尾
summary:
  en: Break work down, estimate honestly and manage risks and changes.
  zh: 拆任务、估工期、管风险、控变更。
category: time_management
competency: planning
points: 25
cover:
  motif: calendar
  palette: indigo
  backdrop: hills
lessons:
  - kind: video
    title:
      en: Break it down
      zh: 把项目拆开
    body:
      en: |
        Start with one sentence about what will exist at the end. Then work backwards until every piece passes three tests.
        - Small: it takes two days or less.
        - Visible: it ends in something that you can show.
        - Owned: it has one name beside it.
        > For the office move: floor plan approved, movers booked, network tested, desks labelled, old keys returned.
        ! Break down your next project. Add the approvals and waiting time, which people forget.
      zh: |
        先用一句话写清，项目结束时要拿出什么。再往回拆，直到每一块都符合三个条件。
        - 够小：两天之内能做完。
        - 可见：做完有东西可以给人看。
        - 有主：旁边写着一个名字。
        > 办公室搬迁：平面图获批、搬家公司订好、网络测通、工位贴好标签、旧钥匙交还。
        ! 拆解你的下一个项目，别漏了最容易忘的审批和等待时间。
  - title:
      en: Estimate from the past
      zh: 用过去估未来
    body:
      en: |
        We estimate by imagining everything going well. A better guide is how long similar work really took last time. Ask the person who will do it, and give a range when you are unsure.
        Distinguish effort from elapsed time: twelve hours of work takes four days if you have three free hours a day. Put one visible buffer at the end of the project, because padding hidden in each task gets used up whether it is needed or not.
        > The last two catalogues took eight and eleven days. I’ll plan for ten and hold two in reserve, so I can commit to the 18th.
        ! Write an estimate for three tasks this week, then record the real time.
      zh: |
        估工期时，我们想象的总是一切顺利。更可靠的依据，是上次类似的工作实际花了多久。去问真正干活的人，没把握就给一个区间。
        分清工作量和工期：十二小时的活，每天只能抽三小时，就要四天。缓冲时间统一放在项目末尾，摆在明处；藏在每项任务里的余量，不管需不需要都会被用掉。
        > 前两本产品册分别用了八天和十一天。这次按十天排，留两天机动，我可以承诺 18 号交付。
        ! 本周挑三项任务先估时间，再记下实际用时。
  - title:
      en: Find the critical path
      zh: 找到关键路径
    body:
      en: |
        Some tasks must wait for others. The longest such chain sets the end date: a day lost there is a day lost for the project, while other tasks can slip unnoticed.
        Suppose that the network takes 15 days to install and 2 to test, and furniture takes 7. The move needs 17 days, and hurrying the furniture gains nothing. Order the network today. Then ask the team to imagine that the project has failed, and to say why. Give the top three risks an owner.
        > Imagine that it’s moving day and we can’t work. What is the most likely reason, and what can we do about it this week?
        ! Draw arrows between your tasks and add up the longest chain.
      zh: |
        有些任务必须等别的做完才能开始。最长的那条链决定完工日期：它晚一天，项目就晚一天；其他任务稍晚一点并无影响。
        比如装网络要 15 天、测试 2 天，家具 7 天到货，那么搬迁至少要 17 天，催家具毫无意义，今天就该去报装网络。然后请大家假设项目已经失败，倒推原因，给排在前三的风险各指定一个负责人。
        > 假设到了搬家那天，大家没法办公，最可能是什么原因？这周我们能提前做点什么？
        ! 用箭头连起你的任务，算出最长的那条链。
  - title:
      en: Control changes
      zh: 管住需求变更
    body:
      en: |
        Projects are seldom sunk by one large change. They are sunk by ten small ones that nobody priced. You need not refuse a request; state its cost in time, money or something left out, and let the owner choose.
        Record the decision and update the single plan that everyone uses. At each check-in, ask what is finished and how many days remain. “Ninety per cent done” can last for weeks.
        > We can add an English version. It takes three more days, so we either deliver on the 21st or send it as a second release. Which do you prefer?
        ! List what has been added to your project since it began, and what each addition cost.
      zh: |
        拖垮项目的很少是一次大变更，而是十次没人算过账的小变更。不必拒绝，只要说清代价：多花多少时间、多少钱，或者要放弃什么，再请负责人选。
        把决定记下来，更新到大家共用的那一份计划里。每次对进度，问“哪些做完了”“还要几天”。“完成 90%”这个状态可以持续好几周。
        > 可以加英文版，需要多三天。要么整体改到 21 号交付，要么英文版放到第二批，您选哪个？
        ! 列出项目启动后新增的内容，以及各自花了多少时间。
