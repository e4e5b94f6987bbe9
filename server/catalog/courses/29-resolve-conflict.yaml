title:
  en: Disagree and still work together
  zh: 有分歧，也能共事
summary:
  en: Resolve conflict with colleagues, other departments and your manager.
  zh: 和同事、其他部门、上级意见不合时怎么办。
category: working_with_people
competency: teamwork
points: 20
cover:
  motif: scales
  palette: amber
  backdrop: dots
lessons:
  - kind: video
    title:
      en: Find what you disagree about
      zh: 先弄清分歧在哪
    body:
      en: |
        Many arguments go in circles because the two sides are disputing different things.
        - Facts: get the data together.
        - Goals: ask which matters more this time.
        - Methods: try both on a small scale.
        - Feelings: repair those first.
        > We both want the order out on Friday. I think we differ on whether the new part needs another test. Is that right?
        ! Decide which of the four your last argument was really about.
      zh: |
        很多争论原地打转，是因为双方吵的根本不是一回事。
        - 事实不同：一起去查数据。
        - 目标不同：问清这一次哪个优先。
        - 方法不同：小范围各试一下。
        - 伤了感情：先修复关系。
        > 我们都想周五发货，分歧在于新零件要不要再测一次，对吗？
        ! 想想你最近的一次争执，属于这四种里的哪一种。
  - title:
      en: Ask what they need
      zh: 问出对方真正在意什么
    body:
      en: |
        A position is what someone demands; an interest is why. Sales insists on shipping today and finance refuses. Those positions cannot both win. But sales needs to save the customer’s opening day and finance needs to limit unpaid debt, and a part shipment against a deposit does both.
        Ask what worries them, then state their view so well that they say “exactly”. Only then give yours. People rarely move until they have been understood.
        > What would go wrong for you if we did it my way? So the real concern is that they already owe us for two orders. Have I got that right?
        ! Write the other side’s case in words that they would accept.
      zh: |
        立场是对方要什么，利益是他为什么要。销售坚持今天发货，财务就是不批，立场上没法两全。但销售在意的是别耽误客户开业，财务在意的是欠款别再增加，那么“收定金、先发一部分”就都照顾到了。
        先问对方担心什么，再把他的想法复述到他说“对，就是这样”，然后才讲你的。人没觉得被理解之前，很少会让步。
        > 如果按我的办法来，你那边会有什么麻烦？也就是说，你主要担心他们已经欠了两单货款，对吗？
        ! 用对方也会认可的话，把他的理由写一遍。
  - title:
      en: Disagree with your manager
      zh: 对上级说不同意见
    body:
      en: |
        Speak before the decision is final, and in private if you can. Begin with the goal that you share, bring one piece of evidence and offer an alternative. Ask what you might be missing, because managers often know of limits that you do not.
        Once it is decided, carry it out properly and do not tell the team that you were against it. Agree a point at which to look again. The exception is anything unsafe or unlawful, which you should refuse and report.
        > I’d like the promotion to work too. Last time we ran out of stock in two days. Could we start in three shops? If you still prefer all ten, I’ll get it ready.
        ! Put one objection in this order: goal, evidence, alternative.
      zh: |
        在拍板之前说，尽量私下说。从共同的目标讲起，带上一条依据和一个替代方案。再问问自己是不是漏了什么，上级常常知道一些你不知道的限制。
        一旦定了，就认真执行，别到处说“我当初就反对”。可以约定一个回头评估的时间点。涉及安全或违法的事除外，那应当拒绝并上报。
        > 我也希望活动做成。上次两天就断货了，这次能不能先在三家店试？如果您还是决定十家一起上，我马上去准备。
        ! 按目标、依据、替代方案的顺序，整理你的一条不同意见。
  - title:
      en: Escalate and repair
      zh: 请人裁定，修复关系
    body:
      en: |
        If two honest conversations have not settled it, go to the decision maker together. Write one summary that you both accept, with the options and the cost of each. Going alone and in secret turns a work problem into a personal one.
        If you were sharp, apologise for your own part, with no “but” and no “if you felt”. Then do something ordinary together soon. In an interview, the best conflict story ends with how you worked together afterwards, not with who won.
        > I cut you off in the meeting yesterday, and that was unfair. I’m sorry. I’d like to hear the rest of your point.
        ! If you owe someone two sentences like these, say them this week.
      zh: |
        坦诚谈过两次还定不下来，就一起去找能拍板的人。写一份双方都认可的说明，列出各个方案和代价。背着对方单独去告状，会把工作问题变成私人恩怨。
        如果你话说重了，就为自己那部分道歉，不加“但是”，也不说“如果让你不舒服”。之后尽快一起做点平常的事。面试讲冲突经历，最好的结尾是后来合作得怎样，而不是谁赢了。
        > 昨天会上我打断了你，是我不对，抱歉。我想听你把那个想法讲完。
        ! 如果你也欠谁这样两句话，这周就去说。
