title:
  en: Stay effective when plans change
  zh: 计划变了，照样做成
summary:
  en: Replan quickly, act on incomplete information and settle in with a new manager.
  zh: 快速调整计划，信息不全也能推进，换了领导也能适应。
category: professional_skills
competency: adaptability
points: 20
cover:
  motif: compass
  palette: amber
  backdrop: rings
lessons:
  - kind: video
    title:
      en: The first hour after a change
      zh: 变化发生后的第一小时
    body:
      en: |
        It is normal to be annoyed when a week’s work is overturned. Before you reply, find out three things.
        - What changed: the goal, the date or only the method?
        - Why: the reason tells you what matters now.
        - What survives: usually more than you first think.
        > So the event moves online, on the same date. The speakers and slides still stand. I’ll cancel the venue today and send a new plan by five.
        ! For a recent change, list what to keep, what to stop and what to start.
      zh: |
        一周的工作被推翻，心里不痛快很正常。回复之前，先弄清三件事。
        - 变了什么：是目标、时间，还是只变了做法？
        - 为什么变：原因会告诉你现在什么最重要。
        - 什么还能用：通常比你第一反应想到的多。
        > 也就是说活动改到线上，日期不变。嘉宾和课件都还能用，我今天退掉场地，五点前发新方案。
        ! 针对最近的一次变化，列出要保留、要停止、要开始的事。
  - title:
      en: Act without the full picture
      zh: 信息不全，也能推进
    body:
      en: |
        Waiting for certainty is also a decision, and it has a cost. Divide what you do not know into what a phone call could settle and what only time will tell. Make the call.
        For the rest, state an assumption and begin with the work that is needed in every case. Put off whatever is expensive to undo until the last safe date, and tell people what that date is.
        > Numbers aren’t confirmed, so I’m planning for 80. I’ll prepare the programme now and order food on Thursday, the last day that we can change it.
        ! Take one stalled task and find a part that no outcome would waste.
      zh: |
        等一切确定再动手，本身也是一种决定，同样有代价。把不知道的事分成两类：打个电话就能问清的，和只能等的。前一类现在就去问。
        后一类先说明你的假设，从“无论如何都要做”的部分做起。改起来代价大的事，留到最后一个稳妥的时间点再定，并把这个时间告诉大家。
        > 人数还没定，我先按 80 人准备。流程现在就做，餐食周四再订，那是最后能改的日子。
        ! 找一件停滞的任务，挑出其中怎么都不会白做的部分。
  - title:
      en: A new manager or a new system
      zh: 换了领导，换了系统
    body:
      en: |
        What earned praise before may not now. Ask a new manager early what they care about and how they like to be informed, instead of waiting to be corrected.
        With a new system, expect to be slower for a few weeks, and do not judge it in the first. Use it for real work, note the specific problems and bring them with figures. “The old way was better” is easy to dismiss; a measured delay is not.
        > I’ve used the new form for two weeks. Approval is faster, but we type the address twice, which adds half an hour a day. Could it be filled in automatically?
        ! Write one benefit and one measurable problem of a change that you dislike.
      zh: |
        过去受表扬的做法，现在未必合适。尽早问新领导看重什么、喜欢怎样沟通，别等着被纠正。
        换新系统，头几周变慢很正常，别在第一周就下结论。用它做真实的工作，记下具体问题，带着数据去反馈。“还是以前的好”没人会当回事，量出来的耗时就不一样了。
        > 新表单我用了两周。审批快了，但地址要填两遍，每天多花半小时，能不能自动带出来？
        ! 针对一个你不喜欢的变化，写出一个好处和一个可量化的问题。
  - title:
      en: Keep a plan B
      zh: 留好备选方案
    body:
      en: |
        You cannot prepare for everything, so pick the one dependency that would hurt most: a person, a supplier, a machine. Decide now what you will do without it and what signal will make you switch. Under pressure, people wait too long.
        In an interview, a story about change needs the same parts: the original plan, what broke it, how soon you moved and what you saved.
        > If the parts have not shipped by Tuesday noon, we buy locally. It costs 8% more, and my manager has already agreed.
        ! Write one sentence for your current work: “If this has not happened by this date, I will…”
      zh: |
        不可能事事都有预案，那就挑一旦出问题最伤的那个环节：某个人、某家供应商、某台设备。现在就想好没有它怎么办，以及出现什么信号就切换。人在压力下总是等得太久。
        面试时讲应变的经历，也是这几个要素：原计划是什么，被什么打乱，你多快做出调整，保住了什么。
        > 周二中午零件还没发货，就改在本地采购。成本高 8%，主管已经同意了。
        ! 为手头的工作写一句话：“如果到某天还没有怎样，我就……”
