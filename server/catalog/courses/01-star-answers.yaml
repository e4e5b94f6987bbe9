title:
  en: "Answer with a story: STAR"
  zh: 用 STAR 法则讲好经历
summary:
  en: Turn “tell me about a time” into a 90-second interview answer that proves what you can do.
  zh: 把“请举个例子”答成 90 秒的好故事，用事实向面试官证明能力。
category: interviewing
competency: communication
points: 20
cover:
  motif: star
  palette: violet
  backdrop: beam
lessons:
  - kind: video
    title:
      en: Four parts, ninety seconds
      zh: 四个部分，九十秒
    body:
      en: |
        Anyone can say “I handle pressure well”. An interviewer believes it only after hearing one real occasion.
        - Situation, 15 seconds: where you were and what went wrong.
        - Task, 10 seconds: what you had to achieve, and by when.
        - Action, 50 seconds: two or three things that you did, and why.
        - Result, 15 seconds: what changed, with a number if you have one.
        > Our courier cancelled with 300 orders due on Friday. I sorted them by deadline, booked two local firms and called the customers at risk. In the end, 294 arrived on time.
        ! Tell one story from last year against a timer. If the background takes over 20 seconds, cut it.
      zh: |
        “我抗压能力强”谁都会说，面试官只有听到一件真事才会相信。
        - 情境，15 秒：当时在哪里，出了什么状况。
        - 任务，10 秒：你要在什么时间前做到什么。
        - 行动，50 秒：你做的两三件事，以及为什么这样做。
        - 结果，15 秒：带来了什么变化，最好有数字。
        > 周五要发 300 单，快递却临时停收。我按时限给订单排序，找了两家同城配送，又提前联系了可能延误的客户。最终 294 单准时送达。
        ! 计时讲一件去年的事。背景超过 20 秒，就再删一删。
  - title:
      en: Say what you did
      zh: 讲清楚“我”做了什么
    body:
      en: |
        The most common weak answer is all “we”: we discussed it, we worked hard, we fixed it. The interviewer is hiring one person and cannot tell which part was yours.
        Give the team one sentence of credit, then switch to “I” and to verbs that someone could have watched: called, compared, rewrote, tested. “Coordinated” and “was involved in” hide the work.
        Add the reason for one choice. A reason shows judgement, and judgement is what carries over to a new job.
        > Four of us worked on the complaints. My part was refunds. I read the last 80 cases first, because I suspected that most had one cause, and 50 did: the size chart was wrong.
        ! Write your story down and circle every “we”. Replace at least half with what you did yourself.
      zh: |
        最常见的弱回答，通篇都是“我们”：我们讨论了，我们很努力，我们解决了。可面试官只招你一个人，他听不出哪部分是你做的。
        先用一句话交代团队，然后换成“我”，用看得见的动词：打电话、比对、重写、测试。“协调”“参与”这类词，反而把工作藏了起来。
        再给其中一个决定补上理由。理由体现判断力，而判断力才是能带到新岗位的东西。
        > 我们四个人处理投诉，我负责退款这一块。我怀疑多数问题同出一源，就先翻了最近 80 条记录，果然有 50 条是因为尺码表写错了。
        ! 把你的故事写下来，圈出所有“我们”，至少把一半改成你本人的动作。
  - title:
      en: Finish with a result
      zh: 用结果收尾
    body:
      en: |
        “It went well” throws away the ending. A result compares before and after, and you need no sales target to have one.
        - Time: the weekly report went from three hours to forty minutes.
        - Quality: there were no returns for that fault in the next quarter.
        - Adoption: two other shifts started using my checklist.
        - Trust: the client asked for me on the next order.
        Never invent a figure, because the next question will be how you measured it. Say “about” for an estimate. A poor result can still be a good answer if you say what you changed afterwards.
        > We missed the date by two days. Since then I confirm supplier dates in writing, and my last five projects were on time.
        ! Write a before-and-after sentence for three things you have done.
      zh: |
        一句“效果还不错”，等于把结尾白白扔掉。结果就是前后对比，不背业绩指标也一样有结果。
        - 时间：周报从三小时缩短到四十分钟。
        - 质量：下个季度再没有因这个问题退货。
        - 推广：另外两个班组也用上了我的检查表。
        - 信任：客户下一单点名要我对接。
        千万别编数字，下一个问题往往就是“怎么统计的”。是估算就说“大约”。结果不理想也能答好，关键是讲出之后的改变。
        > 那次晚了两天。从那以后，供应商的交期我都要书面确认，最近五个项目全部按时完成。
        ! 挑三件做过的事，各写一句前后对比。
  - title:
      en: Build a bank of six stories
      zh: 准备六个故事
    body:
      en: |
        You cannot predict the questions, but six stories cover most of them: an achievement, a mistake, a disagreement, a tight deadline, something you learned fast, and a time you took the lead.
        Study, part-time work and volunteering all count. Choose recent occasions on which you made a decision. Keep each as five keywords, not a script: a memorised answer collapses at the first interruption.
        One story can serve several questions if you move the emphasis. The late delivery is about planning when you stress the sorting, and about customers when you stress the calls.
        > I have not met exactly that situation. The closest was a supplier pulling out at short notice. May I use that?
        ! List your six stories, then tell two of them in a practice interview.
      zh: |
        题目猜不全，但六个故事能应对大多数问题：一次成绩、一次失误、一次分歧、一次赶工、一次快速学习、一次主动牵头。
        学业、兼职、志愿服务都算。优先选近期的、由你做过决定的事。每个故事只记五个关键词，别背稿，背出来的答案一被打断就接不上。
        换个侧重点，一个故事能答好几道题。同样是发货延误，重点讲排序就是计划能力，重点讲打电话就是客户意识。
        > 完全一样的情况我没遇到过，最接近的是有一次供应商临时退出，我讲这个可以吗？
        ! 列出你的六个故事，在模拟面试里讲其中两个。
