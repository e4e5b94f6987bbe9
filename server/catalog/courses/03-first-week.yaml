title:
  en: Your first week at work
  zh: 入职第一周
summary:
  en: What to ask, whom to meet and what to write down as a new employee.
  zh: 新员工该问什么、该认识谁、该记下什么。
category: onboarding
competency: adaptability
points: 20
cover:
  motif: briefcase
  palette: amber
  backdrop: hills
lessons:
  - kind: video
    title:
      en: The first day
      zh: 第一天怎么过
    body:
      en: |
        Nobody expects results on day one. They notice whether you are on time, curious and easy to help.
        - The day before: confirm the time, the entrance, the documents and who will meet you.
        - On arrival: get your badge and accounts, and test each one.
        - Before leaving: ask what to start on tomorrow.
        > Hello, I’m Lin. I joined purchasing today, after two years at a packaging firm. What do you work on?
        ! Prepare a three-sentence introduction that ends with a question.
      zh: |
        没人指望你第一天就出成绩，大家看的是你守不守时、好不好学、好不好带。
        - 前一天：确认时间、地点、要带的材料，以及找谁报到。
        - 到岗后：领工牌、开账号，每个都试着登录一遍。
        - 下班前：问清明天先做什么。
        > 你好，我是小林，今天刚到采购部，之前在包装厂做了两年。你主要负责哪一块？
        ! 准备三句话的自我介绍，最后用一个问题收尾。
  - title:
      en: Agree expectations with your manager
      zh: 和主管对齐期望
    body:
      en: |
        A job advert is not a list of priorities. Ask for twenty minutes this week and take three questions.
        - What would good work look like after one month, and after three?
        - What may I decide myself, and what should I check first?
        - How do you like updates: daily or weekly, written or spoken?
        Send the answers back in writing. A misunderstanding costs a minute now and a month later on.
        > As I understood it, this month I learn the ordering system and take over five suppliers. I’ll update you on Fridays. Have I missed anything?
        ! Book that conversation today.
      zh: |
        招聘启事不等于工作重点。这周请主管留出二十分钟，问三个问题。
        - 一个月、三个月后，做到什么程度算好？
        - 哪些事我可以自己定，哪些要先请示？
        - 您习惯怎么听汇报：每天还是每周，文字还是当面？
        聊完用文字复述一遍。理解有偏差，现在纠正只要一分钟，拖到以后就是一个月。
        > 我理解本月的重点是熟悉下单系统、接手五家供应商，每周五向您汇报。您看有没有遗漏？
        ! 今天就把这次谈话约上。
  - title:
      en: Ask questions that are easy to answer
      zh: 把问题问得好回答
    body:
      en: |
        New people either ask everything at once or stay stuck for a day. Use a limit: try for fifteen minutes, then ask. If safety, money or customer data is involved, ask before you try.
        Say what you want to do, what you tried and where it stopped. Collect small questions and bring them together. Write each answer down so that you ask only once.
        > I’m entering a return. I followed step four of the guide, but the order number is rejected. Is there a different code for old orders?
        ! Start a note called “Asked and answered” and add three entries.
      zh: |
        新人常走两个极端：要么张口就问，要么闷头卡一天。给自己定个时限：先试十五分钟，不行就问。涉及安全、资金、客户数据的，先问再动手。
        提问时说清三点：想做什么、试过什么、卡在哪里。零碎问题攒到一起问，答案随手记下，同一件事只问一次。
        > 我在录退货单，按手册做到第四步，提示订单号无效。老订单是不是要用别的编号？
        ! 建一份“问答笔记”，先记三条。
  - title:
      en: Map the people around you
      zh: 画一张协作地图
    body:
      en: |
        The organisation chart shows who reports to whom. You also need to know who hands work to you, who receives yours, and who knows how things really get done.
        Ask each for ten minutes. The person who receives your work is the most useful, because they know exactly what your predecessor got wrong. Hold back on “at my last company” until you know why things are done this way.
        > My orders come to you for payment. What usually goes wrong with them, and how can I make it easier?
        ! Write down five names, with one thing that each person needs from you.
      zh: |
        组织架构图只告诉你谁向谁汇报。你还得知道：活从谁那里来，交到谁那里去，谁最懂门道。
        请他们各抽十分钟聊聊。最值得请教的是你的下游，前任哪里做得不好，他们最清楚。没弄明白这里为什么这样做之前，少说“我们以前公司”。
        > 我的订单最后都到您这里付款。以前最常出什么问题？我怎么做您能省点事？
        ! 写下五个名字，以及每个人最需要你做好的一件事。
