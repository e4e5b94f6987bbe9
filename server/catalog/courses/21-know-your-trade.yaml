title:
  en: Build and show your expertise
  zh: 练就并讲出专业功底
summary:
  en: Map your field, learn the reasons behind the rules and answer technical questions.
  zh: 梳理知识体系，弄懂规范背后的道理，答好专业题。
category: professional_skills
competency: professional_knowledge
points: 25
cover:
  motif: book
  palette: slate
  backdrop: steps
lessons:
  - kind: video
    title:
      en: Map what the job requires
      zh: 画出岗位知识地图
    body:
      en: |
        Collect five adverts for the job that you want and mark what at least three of them ask for. Sort it into four groups.
        - Tasks: what you do every week.
        - Tools: the equipment and software.
        - Standards: the rules that the work must meet.
        - Faults: what goes wrong, and how you can tell.
        > I can do month-end closing alone, tax filing with help, and have only read about consolidation. Tax filing is next.
        ! Rate each item: read about it, done it with help, done it alone, or taught it.
      zh: |
        找五份目标岗位的招聘启事，标出至少三份都提到的要求，再分成四类。
        - 任务：每周都要做的事。
        - 工具：要用的设备和软件。
        - 标准：工作必须符合的规范。
        - 故障：常出什么问题，怎么判断。
        > 月末结账我能独立做，纳税申报需要人带，合并报表只在书上看过。下一步先攻纳税申报。
        ! 给每一项定级：看过、有人带着做过、独立做过、教过别人。
  - title:
      en: Learn the reason behind the rule
      zh: 弄懂规范背后的道理
    body:
      en: |
        A beginner knows the steps. A professional knows what each step prevents, and so can tell what to do when the case is unusual. For every step, ask what would go wrong without it and when it does not apply.
        Go to the source: the standard, the maker’s manual or the regulation. Check its edition, since a colleague’s habit or an online summary may be years old. Understanding a rule is not permission to skip it.
        > We cool cooked food in shallow trays because a deep pot stays warm in the middle for hours, and that is where bacteria multiply.
        ! Pick one step that you do by habit and find its reason in the original document.
      zh: |
        新手知道步骤，行家知道每一步在防什么，所以遇到特殊情况也知道怎么办。对每个步骤问两句：不做会出什么事？什么情况下不适用？
        要查原始出处：标准、厂家手册或法规，并留意版本，同事的习惯和网上的总结可能早就过时了。当然，懂了道理不等于可以跳过规定。
        > 熟食要分装在浅盘里冷却，因为深锅的中心几个小时都凉不下来，细菌正是在那里繁殖的。
        ! 挑一个你凭习惯在做的步骤，到原始文件里找出它的理由。
  - title:
      en: Answer a technical question
      zh: 答好一道专业题
    body:
      en: |
        A textbook definition shows that you have read about it. To show that you have done it, give the principle, the steps in order, the check that tells you it worked, and one case of your own.
        Use your trade’s exact terms, tools and figures, but only those that you could explain. When the answer is “it depends”, say on what, and then choose.
        > For a slow query I read the execution plan first, because guessing wastes time. Last month it showed a full scan of two million rows. An index cut it from four seconds to 30 milliseconds, and I checked that writes had not slowed.
        ! Answer “How do you do your main task?” with a principle, steps, a check and a case.
      zh: |
        背定义只能说明你看过书。要证明你做过，就讲四样：原理、先后步骤、怎么验证做对了，再加一个自己的案例。
        用本行准确的术语、工具和数据，但只用你解释得清的。如果答案是“看情况”，就说清看什么，然后给出你的选择。
        > 遇到慢查询，我先看执行计划，靠猜太费时间。上个月查出一处两百万行的全表扫描，加索引后从 4 秒降到 30 毫秒，我还确认了写入没有变慢。
        ! 按原理、步骤、验证、案例，回答“你的核心工作是怎么做的”。
  - title:
      en: Keep a casebook
      zh: 积累自己的案例库
    body:
      en: |
        Ten years of experience can be one year repeated. What makes the difference is keeping the unusual cases. For each, note the symptom, your first guess, the real cause and the sign that you missed. Leave out customers’ details and confidential data.
        Once a month, read one authoritative source for changes in your field and explain one case to a colleague. The questions that you cannot answer are your next reading list. Before paying for a certificate, check that real adverts ask for it.
        > Symptom: the motor overheated. First guess: the bearing. Real cause: a loose terminal. Next time, measure the current on each phase first.
        ! Write up the hardest case that you met this year.
      zh: |
        十年经验，也可能只是一年经验重复了十遍。差别在于有没有把不寻常的案例留下来。每个案例记四项：现象、最初的判断、真正的原因、当时漏掉的线索。不要记客户信息和涉密数据。
        每月读一份权威资料，了解行业变化，再给同事讲一个案例。答不上来的问题，就是下一步要学的。花钱考证之前，先看看招聘启事是不是真的要求。
        > 现象：电机过热。初判：轴承问题。实因：接线端子松动。下次先测各相电流。
        ! 把你今年遇到的最棘手的案例写下来。
