title:
  en: Lead a team for the first time
  zh: 第一次带团队
summary:
  en: Set direction, delegate and hold useful one-to-ones.
  zh: 定方向、会授权，把一对一谈话谈出效果。
category: working_with_people
competency: leadership
points: 25
cover:
  motif: flag
  palette: ocean
  backdrop: hills
lessons:
  - kind: video
    title:
      en: Your job has changed
      zh: 你的工作变了
    body:
      en: |
        You were promoted for doing the work well. You are now judged on what the team does, and taking every hard task yourself makes you the bottleneck.
        - Direction: everyone can name this month’s top goal.
        - Obstacles: you remove what slows them down.
        - Standards: the same rules apply to old friends.
        > Before I change anything, I’d like to hear from each of you. What should we keep, and what wastes your time?
        ! Ask three people for the team’s top goal and compare their answers.
      zh: |
        你因为活干得好而被提拔，但从现在起，衡量你的是团队的成绩。难事都自己上，你就成了瓶颈。
        - 定方向：人人说得出本月的头号目标。
        - 清障碍：解决拖慢大家的问题。
        - 守标准：对老朋友也一视同仁。
        > 做任何调整之前，我想先听听每个人的想法：哪些做法该保留？哪些事最浪费时间？
        ! 分别问三个人团队的头号目标是什么，看看答案是否一致。
  - title:
      en: Delegate the result
      zh: 授权要交代结果
    body:
      en: |
        Give the result, the reason, the limits and a check-in date, and leave the method to them. Check a beginner’s work early and an expert’s at milestones.
        When they come back with a problem, ask what they suggest before you answer, or the task quietly returns to you. Accept work that meets the standard even if you would have done it differently.
        > Please own next month’s rota. Every shift needs one senior person, and overtime must not rise. Swaps are your decision. Show me a draft on Wednesday.
        ! Choose one task that only you do, and hand it over this week.
      zh: |
        交代清楚结果、原因、边界和检查时间，方法留给对方。对新手要早点看，对老手看关键节点就行。
        下属带着问题回来时，先问“你建议怎么办”，否则任务会悄悄回到你手上。只要达到标准，做法和你不同也要接受。
        > 下个月的排班交给你。每班要有一名老员工，加班不能增加，调班你自己定。周三给我看初稿。
        ! 挑一件只有你在做的事，这周交出去。
  - title:
      en: Hold a one-to-one
      zh: 做好一对一谈话
    body:
      en: |
        Twenty minutes every two weeks finds problems while they are small. It is their meeting, so keep status reports out of it and speak for less than half the time.
        Ask what is going well, what is hardest and what they want to learn. Wait through the silence, since the real answer often comes second. End with one action each, and begin the next meeting with yours.
        > What is one thing I could do differently that would make your work easier?
        ! Schedule the first round and write down what you promise.
      zh: |
        每两周谈二十分钟，就能在问题还小的时候发现它。这是下属的时间，别变成进度汇报，你说话不要超过一半。
        问问哪里顺利、哪里最难、想学什么。冷场时多等一会儿，真话常常在第二句。结束时各认领一件事，下次先从你答应的那件说起。
        > 如果我改变一个做法就能让你工作更顺，你希望是什么？
        ! 排好第一轮谈话，记下你答应的每件事。
  - title:
      en: Make an unpopular decision
      zh: 做不讨好的决定
    body:
      en: |
        Say in advance whether you are asking for advice or for a vote. Hear the objections, decide by a stated date, and explain the reason and the cost.
        Do not hide behind “management wants it”. Tell those most affected first, in private, and say when you will review the result. If it goes well, name the people who made it work; if not, own the decision.
        > From March we’ll cover Saturdays, because a fifth of requests arrive then. I know that it costs you weekends. I’ll take the first one, and we’ll review it in six weeks.
        ! Write the reason, cost and review date for a decision that you are avoiding.
      zh: |
        事先说明你是在征求意见，还是请大家表决。听完反对意见，按时拍板，把理由和代价都讲明白。
        别拿“上面要求的”当挡箭牌。先私下告诉受影响最大的人，并说好何时复盘。做成了，功劳点名给大家；没做成，责任自己担。
        > 三月起周六要值班，因为五分之一的需求都在那天。我知道这会占用大家的周末，第一班我来，六周后我们再评估。
        ! 为你一直回避的那个决定，写下理由、代价和复盘日期。
