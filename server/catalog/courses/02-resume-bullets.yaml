title:
  en: Write a resume that shows results
  zh: 写出有成果的简历
summary:
  en: Replace lists of duties with lines that make a recruiter want to call.
  zh: 把职责清单改成成果，让招聘方看完就想约你。
category: resumes
competency: results_orientation
points: 20
cover:
  motif: document
  palette: ocean
  backdrop: rings
lessons:
  - kind: video
    title:
      en: From duty to achievement
      zh: 从职责到成果
    body:
      en: |
        “Responsible for the shop’s social media” describes the job. It is equally true of the person who did it badly.
        - Start with a verb: built, cut, sold, trained, repaired.
        - Say what you worked on, and how.
        - End with what changed.
        > Filmed three product videos a week, growing the shop’s followers from 800 to 5,200 in six months.
        Keep a line to one idea, and put the strongest line of each job first. It may be the only one that is read.
        ! Find every “responsible for” in your resume. Ask “and what came of it?” and write that instead.
      zh: |
        “负责门店新媒体运营”写的是岗位，做得很差的人也能这么写。
        - 用动词开头：搭建、降低、销售、培训、修复。
        - 写清做了什么，怎么做的。
        - 最后写带来了什么变化。
        > 每周拍摄 3 条产品短视频，半年内将门店粉丝从 800 提升至 5200。
        一条只讲一件事，每段经历把最有分量的放在最前面，对方可能只看这一条。
        ! 找出简历里所有的“负责”，追问一句“然后呢”，把答案写上去。
  - title:
      en: Find your numbers
      zh: 找到你的数字
    body:
      en: |
        Most people have more numbers than they think. Look through old rotas, reports and messages with four questions.
        - How many? Customers a day, machines, accounts, students.
        - How fast? Response time, days to close the books.
        - How well? Error rate, pass rate, repeat orders.
        - Compared with what? The target, last year, the team average.
        A number needs a reference. “Sales of ¥600,000” means little; “120% of target, second of nine” means a lot. If a figure is confidential, give a percentage. Claim only your share of a team result.
        > Handled about 70 calls a day and resolved 85% on first contact, against a team average of 76%.
        ! Add one number that you could explain to each job on your resume.
      zh: |
        多数人手里的数字比自己以为的多。翻翻以前的排班表、报表和聊天记录，问四个问题。
        - 有多少？每天的客户数、设备数、账户数、学生数。
        - 有多快？响应时长、结账天数。
        - 有多好？差错率、合格率、复购率。
        - 和谁比？目标、去年同期、团队平均。
        数字要有参照。“销售额 60 万”看不出好坏，“完成目标的 120%，九人中排第二”就很清楚。涉密数据改用百分比，团队成果只写自己那一份。
        > 日均接听约 70 通电话，一次解决率 85%，团队平均为 76%。
        ! 给每段经历加一个你解释得清的数字。
  - title:
      en: Lay it out for a quick read
      zh: 让人一眼看到重点
    body:
      en: |
        The first read is a skim, often on a phone. The top third of the page must show the role you want, your latest job and your best evidence.
        Use one column and this order: contact details, a two-line summary, experience from newest to oldest, education, skills. New graduates can put education first. One page is enough for the first several years.
        Give the latest job four or five lines and old jobs one or two. Remove skill bars, since nobody knows what 80% of Excel means, and adjectives such as “hard-working”.
        > Warehouse supervisor, five years in cold-chain logistics. Leads a shift of 18; raised stock accuracy from 96% to 99.5%.
        ! Show a friend your resume for ten seconds. Ask which job you want and what you are good at.
      zh: |
        简历的第一遍是扫读，而且常常在手机上。页面上三分之一必须交代：求职方向、最近的工作、最硬的成绩。
        用单栏排版，顺序是联系方式、两行简介、工作经历（由近到远）、教育背景、技能。应届生可以把教育背景提前。工作头几年，一页就够。
        最近的工作写四五条，早期的写一两条。删掉技能进度条，没人知道“Excel 80%”是什么水平；“吃苦耐劳”之类的形容词也删掉。
        > 仓储主管，5 年冷链物流经验，带领 18 人班组，将库存准确率从 96% 提升至 99.5%。
        ! 让朋友看你的简历十秒钟，再问他：我想找什么工作？擅长什么？
  - title:
      en: The last check before sending
      zh: 投递前的最后检查
    body:
      en: |
        Check in separate passes, because the eye misses errors when it looks for everything at once.
        - Facts: dates and job titles match what a former employer would confirm.
        - Contact: dial the phone number as it is written.
        - Leftovers: no other company’s name remains from an earlier version.
        - Privacy: leave out your ID number and full home address.
        - File: export a PDF, open it on a phone, and name it with your name and the role.
        Last, treat every line as an interview question. If you cannot talk about it for two minutes, prepare it or remove it.
        > Hello, I am applying for warehouse supervisor. I have five years in cold chain and lead a shift of 18. My resume is attached.
        ! Read your resume aloud from the last line to the first.
      zh: |
        分几遍检查，一遍只看一类问题，什么都想看反而什么都看不出。
        - 事实：起止时间和职位名称，经得起原单位核实。
        - 联系方式：照着简历上的号码拨一遍。
        - 残留：没有留下上一版里别家公司的名字。
        - 隐私：不写身份证号和详细住址。
        - 文件：导出 PDF，用手机打开看看，以“姓名-岗位”命名。
        最后，把每一条都当成面试题。讲不满两分钟的，要么补准备，要么删掉。
        > 您好，我应聘仓储主管。我有 5 年冷链经验，目前带 18 人的班组，简历见附件。
        ! 从最后一行往前，把简历出声读一遍。
