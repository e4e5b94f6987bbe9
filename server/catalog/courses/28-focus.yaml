title:
  en: Focus and stop putting it off
  zh: 专注起来，告别拖延
summary:
  en: Start hard tasks, protect your attention and stop work on time.
  zh: 难事能开头，专注不被打断，到点能下班。
category: time_management
competency: attention_to_detail
points: 15
cover:
  motif: clock
  palette: rose
  backdrop: dots
lessons:
  - kind: video
    title:
      en: Make starting easy
      zh: 让开头变容易
    body:
      en: |
        We put off a task to avoid a feeling. Name the feeling, and the remedy follows.
        - Unclear: write the first physical step.
        - Too big: work on it for just ten minutes.
        - Afraid it will be bad: make a rough version that nobody sees.
        > At 9:30, at my desk, I’ll open last year’s report and type five headings. After ten minutes I may stop.
        ! Give your most delayed task a time, a place and a two-minute first step.
      zh: |
        拖延，躲的其实是一种感受。说出是哪一种，就有对策。
        - 没头绪：写下第一个具体动作。
        - 太庞大：只做十分钟。
        - 怕做不好：先写一份不给人看的草稿。
        > 九点半，在工位上，打开去年的报告，敲出五个小标题。十分钟后想停就可以停。
        ! 给你拖得最久的那件事定好时间、地点，以及两分钟就能做完的第一步。
  - title:
      en: Work in blocks
      zh: 整块时间做整件事
    body:
      en: |
        Each switch between tasks leaves part of your attention behind, and that is when errors get in. Choose one result, set a timer for 25 to 50 minutes, and close everything else. Put the phone out of reach, since face down on the desk is still within reach.
        Keep paper beside you. When you remember something else, write it down and carry on. When the timer rings, stand up for five minutes. Two protected blocks a day are a realistic start.
        > From ten to eleven I’m reconciling the March account and nothing else. Finished means that the difference is zero or explained.
        ! Do one block today and make a mark each time you want to switch.
      zh: |
        每切换一次任务，就有一部分注意力留在上一件事上，差错往往就出在这时。选定一项成果，定时 25 到 50 分钟，其余窗口全部关掉。手机放到够不着的地方，扣在桌上不算。
        手边放张纸，想起别的事就记下来，接着干。铃响后起身活动五分钟。每天能保住两个这样的时间段，就是很好的开始。
        > 十点到十一点只对三月的账。差额为零或者都有解释，才算完成。
        ! 今天试一个时间段，每次想切换就在纸上画一道。
  - title:
      en: Handle interruptions
      zh: 应对打断
    body:
      en: |
        You cannot vanish from your team, but you can be predictable. Agree how to reach you for real emergencies, such as by phone, and check other messages at set times. If your job is to respond, take turns with a colleague so that each has a quiet hour.
        When someone comes over, ask when they need it and offer a time. Before you switch, write one line about where you were. If the same question keeps coming, write the answer once where people can find it.
        > I’m in the middle of the payroll. Can it wait until half past eleven? I’ll come and find you.
        ! Count tomorrow’s interruptions, and how many could not have waited an hour.
      zh: |
        你不能从团队里消失，但可以让人摸得准你的节奏。约好真有急事怎么找你，比如打电话；其他消息定时查看。如果你的工作就是随时响应，可以和同事轮流，各留一小时清净。
        有人来找，先问什么时候要，再给个时间。切换之前，写一句“做到哪儿了”。同一个问题总有人问，就把答案写在大家找得到的地方。
        > 我正在算工资，十一点半可以吗？到时我去找你。
        ! 明天数一数被打断了几次，其中几次真的连一小时都等不了。
  - title:
      en: Stop on time
      zh: 到点收工
    body:
      en: |
        Tired hours produce work that has to be redone. Notice when you think best and give that time to the hardest task; leave expenses and filing for the slump.
        End the day with five minutes of closing: note what is unfinished and its next step, look at tomorrow’s calendar, and shut the laptop. Things that are written down are easier to stop thinking about. If the work never fits for weeks on end, that is a workload problem, and it needs a conversation, not a better timer.
        > My regular tasks have taken about fifty hours a week for a month. Here is the breakdown. Which could we drop, simplify or share?
        ! Choose a finishing time for three days this week and keep it.
      zh: |
        疲惫时做出来的活，常常要返工。留意自己什么时候头脑最清楚，把它留给最难的事；报销、归档放到犯困的时段。
        下班前用五分钟收尾：记下没做完的事和下一步，看一眼明天的日程，合上电脑。写下来的事，才容易放得下。如果连续几周怎么都做不完，那是工作量的问题，需要的是一次沟通，而不是更好的计时器。
        > 最近一个月，我的常规工作每周要五十小时左右，这是明细。您看哪些可以砍掉、简化或者分出去？
        ! 这周挑三天，定好下班时间并且做到。
