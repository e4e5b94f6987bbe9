title:
  en: Run a meeting worth attending
  zh: 开一场不浪费时间的会
summary:
  en: Write an agenda, hear everyone and leave with decisions.
  zh: 定好议程，人人发言，带着结论散会。
category: communication
competency: planning
points: 15
cover:
  motif: people
  palette: indigo
  backdrop: rings
lessons:
  - kind: video
    title:
      en: Does it need a meeting?
      zh: 这个会非开不可吗
    body:
      en: |
        Eight people for an hour is a full working day. To share information, write. Meet to decide or to solve something.
        - Outcome: what will be settled by the end.
        - People: the decision maker, and those with facts or work at stake.
        - Agenda: questions, each with a time limit.
        > Thirty minutes to choose a courier. Which two meet our needs? Which is cheaper overall? Zhao decides. Please read the one-page comparison first.
        ! Rewrite the topics of your next meeting as questions.
      zh: |
        八个人开一小时会，就是整整一个工作日。只是传达信息，写下来就行；需要做决定、解难题，才开会。
        - 目的：散会时要定下什么。
        - 人员：拍板的人，以及掌握情况或要去执行的人。
        - 议程：写成问题，每个都限定时间。
        > 用三十分钟选定快递商：哪两家符合要求？哪家总成本更低？由赵经理拍板，请提前看一页对比表。
        ! 把你下次会议的议题，全部改写成问题。
  - title:
      en: Keep it on track
      zh: 别让会议跑题
    body:
      en: |
        Start on time, even with people missing, and say what must be decided. If nobody has read the material, give them three silent minutes instead of presenting it.
        Interrupting is part of chairing. Acknowledge the point, write it on a visible list for later, and return to the question. When arguments begin to repeat, summarise and ask for the decision. If a fact is missing, stop debating and assign someone to find it.
        > That matters, and I’ve noted it for afterwards. We have ten minutes left and haven’t chosen yet. Is there any argument that we haven’t heard?
        ! Practise that interruption aloud until it sounds friendly.
      zh: |
        准时开始，人没到齐也不等，开场就说今天要定什么。如果大家都没看材料，就留三分钟默读，别从头念一遍。
        打断跑题是主持人的本分。先肯定，再记到大家看得见的“会后再议”里，然后回到正题。观点开始重复时，做个小结，请人拍板。如果缺的是事实，就别争了，派人去查。
        > 这一点很重要，我记下来会后再谈。现在还剩十分钟，方案还没定，还有没提到过的理由吗？
        ! 把这句打断的话出声练几遍，直到听起来很友善。
  - title:
      en: Hear the quiet people
      zh: 让不说话的人开口
    body:
      en: |
        Once the most senior person has spoken, you mostly hear agreement. Have everyone write their view for two minutes, then go round with the senior person last. Ask remote colleagues first, since they find it hardest to break in.
        “Any objections?” invites silence; “What is most likely to go wrong?” invites answers. If you are the quiet one, prepare one point and make it in the first ten minutes. A good question counts.
        > Li, you deal with these couriers every day. What would we regret about this choice?
        ! In your next meeting, note who has not spoken and ask one of them about their own area.
      zh: |
        级别最高的人一表态，之后听到的多半就是附和。先让大家各自写两分钟，再轮流说，领导最后发言。先问远程参会的同事，他们最难插上话。
        问“有没有意见”，换来的是沉默；问“最可能在哪里出问题”，才有人回答。如果你就是不爱说话的那个，提前准备一个观点，在头十分钟说出来，提个好问题也算。
        > 小李，你天天和这几家快递打交道，选这家的话，我们最可能后悔的是什么？
        ! 下次开会留意谁还没发言，就他熟悉的领域问他一个问题。
  - title:
      en: End with actions
      zh: 带着行动散会
    body:
      en: |
        Keep the last five minutes to read out what was decided and who will do what by when. This is where you discover that people heard different things. “We’ll all keep an eye on it” means that nobody will.
        Send the notes the same day. Leave out who said what, and give only decisions, actions and open questions. Begin the next meeting with that list. If a regular meeting produces no action three times running, shorten it or cancel it.
        > Decided: courier B, for a three-month trial. Sun signs the contract by the 12th. Li tells the shops by the 15th. Still open: returns.
        ! Write the notes of your last meeting in five lines.
      zh: |
        留出最后五分钟，念一遍定了什么、谁在何时之前做什么。往往到这时才发现，大家理解的并不一样。“大家都关注一下”，等于没人会管。
        纪要当天发出。不必记谁说了什么，只写决定、行动和待定事项。下次开会就从这张清单开始。例会连续三次没有产生任何行动，就缩短或取消。
        > 决定：选 B 快递，试用三个月。小孙 12 日前签合同，小李 15 日前通知门店。待定：退货流程。
        ! 用五行字写出上一次会议的纪要。
