title:
  en: A resume with little experience
  zh: 经验不多，简历怎么写
summary:
  en: For graduates, career changers and people returning after a gap.
  zh: 写给应届生、转行者和空窗后重返职场的人。
category: resumes
points: 15
cover:
  motif: document
  palette: amber
  backdrop: beam
lessons:
  - kind: video
    title:
      en: You have more than you think
      zh: 你的经历比想象的多
    body:
      en: |
        Experience is any time that you produced something for someone. It need not have been paid.
        - Study: a project, a thesis or a competition.
        - Work: part-time jobs, placements or the family shop.
        - Community: clubs, events and volunteering.
        > Campus café, part time. Served about 120 customers a shift, balanced the till each night and trained three new staff.
        ! List ten things that you have done, then choose the four closest to the job.
      zh: |
        只要你为别人做成过一件事，就算经历，不一定要有报酬。
        - 学业：课程项目、毕业论文、竞赛。
        - 工作：兼职、实习、帮家里看店。
        - 社会活动：社团、活动组织、志愿服务。
        > 校园咖啡店兼职：每班接待约 120 位顾客，负责每晚对账，带过三名新员工。
        ! 列出你做过的十件事，挑出与目标岗位最接近的四件。
  - title:
      en: Write a project like a job
      zh: 把项目写得像工作
    body:
      en: |
        A title such as “Marketing course project” says nothing. Give it three lines: the question, your own part with the method, and the outcome. State the size of the team, and label coursework as coursework.
        If you have no relevant project, make one in two weeks. Analyse public data, redesign a local shop’s menu or build a small tool for a club. One finished piece that a real person used outweighs several online certificates.
        > Canteen queue study, course project, team of four. I designed the survey and analysed 310 replies. The canteen adopted our pickup shelf, and the noon wait fell by about four minutes.
        ! Write your best project in three lines.
      zh: |
        只写“市场营销课程项目”，等于什么也没说。用三行写清：要解决什么问题，你用什么方法做了哪部分，结果如何。注明团队人数，是课程作业就如实标明。
        没有相关项目，就花两周做一个：分析一份公开数据，帮小店重做菜单，给社团写个小工具。一件真有人用过的作品，胜过好几张网课证书。
        > 食堂排队调研（课程项目，4 人）：设计问卷并分析 310 份回答；食堂采纳了增设取餐架的建议，午间等候缩短约 4 分钟。
        ! 用三行字写出你最好的一个项目。
  - title:
      en: Translate your old field
      zh: 把旧经历翻译过来
    body:
      en: |
        A recruiter will not work out how your past applies, so do it for them. Strip the old trade’s vocabulary from each achievement and keep the skill. A waiter handles complaints and sells; a nurse sets priorities and keeps exact records.
        Say in the summary where you are heading, and put your new training or project above your job history. Keep the real job titles. The easiest move changes either the role or the industry, not both at once.
        > Hotel front-desk lead moving into customer success. Four years looking after 30 corporate accounts, of which 27 renewed last year.
        ! Rewrite three of your achievements for a reader in the new field.
      zh: |
        招聘方不会替你琢磨过去的经历有什么用，你得自己讲出来。把每项成绩里的行话去掉，留下能力。服务员做的是处理投诉和推荐销售，护士做的是判断轻重缓急和精确记录。
        在简介里写明转型方向，把新近的培训或项目放在工作经历之前。职位名称要保持真实。最容易的转法，是岗位和行业一次只换一个。
        > 酒店前厅主管，求职方向为客户成功。四年维护 30 家企业协议客户，去年续约 27 家。
        ! 面向新行业的读者，改写你的三项成绩。
  - title:
      en: Explain a gap
      zh: 空窗期怎么交代
    body:
      en: |
        Illness, caring for family, exams and a long search are ordinary parts of life. An unexplained gap invites guesses, and stretched dates are easily exposed by a background check. Give it one honest line; you do not owe medical or family details.
        The employer mainly wants to know that you are ready now. Mention anything that kept your skills current, then move on. Say it in the same calm tone as the rest of your history.
        > I took fourteen months off to care for a relative. That is now settled. Since March I’ve refreshed my skills on the new tax software, and I can start at once.
        ! Write your line for the resume, and a fifteen-second version to say.
      zh: |
        生病、照顾家人、备考、求职时间长，都是人生常事。空着不写会引人猜测，改时间又很容易被背景调查发现。如实写一行就好，病情和家事的细节不必交代。
        用人单位主要想确认你现在能不能投入工作。提一句你如何保持技能，然后翻篇。语气和讲其他经历时一样平静就好。
        > 我有十四个月在照顾家人，现在已经安排妥当。三月起我重新熟悉了新版报税软件，随时可以到岗。
        ! 写出简历上的那一行，再准备一个十五秒的口头版本。
