title:
  en: Learn a new skill fast
  zh: 快速学会新技能
summary:
  en: Set a real target, practise from memory and get feedback early.
  zh: 定下真实目标，靠回忆来练，尽早获得反馈。
category: professional_skills
competency: learning
points: 20
cover:
  motif: book
  palette: violet
  backdrop: dots
lessons:
  - kind: video
    title:
      en: Aim at a task
      zh: 瞄准一个任务
    body:
      en: |
        “Learn Excel” has no finish line, so it ends at chapter three. Choose something that you will be able to do.
        - Task: one real piece of work.
        - Standard: how well, or how fast.
        - Date: when someone will see it.
        > By the 20th I’ll build the monthly sales summary myself in under an hour. For that I need only lookups and pivot tables.
        ! Rewrite one learning goal with a task, a standard and a date.
      zh: |
        “学 Excel”没有终点，所以总是停在第三章。把目标定成一件你将来能做到的事。
        - 任务：一项真实的工作。
        - 标准：做到多好，或者多快。
        - 日期：什么时候拿给别人看。
        > 20 号之前，我要能在一小时内独立做出月度销售汇总。为此只需要学查找函数和数据透视表。
        ! 把你的一个学习目标改写成任务、标准和日期。
  - title:
      en: Close the book
      zh: 合上书再想
    body:
      en: |
        Rereading feels like learning because the page looks familiar. Recalling is harder and lasts longer. After each section, close it and write or do what you remember, then check.
        Spread the practice out: tomorrow, in three days, in a week. Four sessions of twenty minutes usually beat one long evening. Spend the time on what you got wrong.
        > Without my notes: a refund has five steps. I got four and missed the manager’s code, so tomorrow I start with that.
        ! Look away now and say the two main ideas of this lesson.
      zh: |
        反复看书让人觉得学会了，其实只是眼熟。回忆更费劲，却记得更牢。每学完一段就合上，凭记忆写一遍或做一遍，再对答案。
        把练习分散开：明天、三天后、一周后各一次。四个二十分钟，通常胜过熬一个晚上。时间要花在做错的地方。
        > 不看笔记：退款一共五步，我想起了四步，漏了主管授权码，明天先练这一步。
        ! 现在移开视线，说出这一节的两个要点。
  - title:
      en: Learn from an expert
      zh: 向高手学
    body:
      en: |
        Experts skip steps when they explain, because they no longer notice them. Watch a real case and ask what they looked at before each decision.
        Then swap: you do it while they watch. Show work when it is a third done, while changing it is cheap. Ask a narrow question, because “any feedback?” gets “looks fine”.
        > You rejected that part before measuring it. What did you see? May I judge the next five while you watch?
        ! Ask a colleague which mistake beginners make most often.
      zh: |
        高手讲解时常会跳步，因为那些步骤他自己已经意识不到了。看他处理一个真实案例，问他每次判断之前看了什么。
        然后交换：你做，他看。做到三分之一就拿去请教，这时改起来最省事。问题要具体，问“有什么建议吗”，只会得到“挺好的”。
        > 这个零件您还没量就判不合格，是看到了什么？接下来五个我来判，您帮我把把关好吗？
        ! 问一位同事：新手最常犯的错是什么？
  - title:
      en: Review and show it
      zh: 复盘，并拿出证明
    body:
      en: |
        Experience teaches only if you look back. After a task, write four lines: what I expected, what happened, why they differed, what I will do next time.
        Keep these notes, since they are also your interview answer. “I’m a fast learner” is a claim. A starting point, a method, a time and a result are evidence.
        > I had never used the design software. I redrew one old part every evening and had a senior colleague mark it. In the fourth week my first drawing went to production.
        ! Write the four lines for something that you finished this week.
      zh: |
        不回头看，经历就变不成经验。每做完一件事写四行：原本预期什么，实际怎样，为什么有差距，下次怎么做。
        这些笔记也是面试素材。“我学习能力强”只是自我评价，起点、方法、用时和结果才是证据。
        > 我之前没用过这个制图软件，就每晚重画一个旧零件，请师傅批改。第四周，我的第一张图纸就投产了。
        ! 为这周做完的一件事写下这四行。
