title:
  en: Match your resume to the job
  zh: 让简历对准岗位
summary:
  en: Read a job advert closely and apply with fewer, better resumes.
  zh: 读透招聘启事，少投一些，投准一些。
category: resumes
points: 15
cover:
  motif: target
  palette: violet
  backdrop: steps
lessons:
  - kind: video
    title:
      en: Decode the advert
      zh: 读懂招聘启事
    body:
      en: |
        An advert is a wish list. Sort it before deciding that you do not qualify.
        - Essential: licences, and skills that appear in both duties and requirements.
        - Preferred: anything marked “a plus”.
        - The real problem: usually the first two duties.
        > They mention overdue accounts three times. They need someone to collect payments, so my collection results go first.
        ! Mark the three main needs in one advert. If you can prove two, consider applying.
      zh: |
        招聘启事是一张愿望清单。先分个类，再判断自己够不够格。
        - 硬条件：资格证书，以及职责和要求里都出现的技能。
        - 加分项：写着“优先”的内容。
        - 真正的难题：通常是排在最前面的两条职责。
        > 里面三次提到逾期账款，说明他们缺的是能回款的人，那我就把催收成绩放在最前面。
        ! 从一份招聘启事里标出三项核心需求，能证明两项就值得一投。
  - title:
      en: Pair each need with proof
      zh: 一项需求，一条证据
    body:
      en: |
        Keep one long master resume with everything that you have done. For each application, copy it and cut. Write the employer’s three needs in a column, and your best evidence beside each.
        Move that evidence into the summary and to the top of each job. Shorten what is unrelated, however proud of it you are. Tailoring changes order and emphasis; it never changes dates, titles or facts. With a master copy it takes about fifteen minutes.
        > Need: manage suppliers. Proof: reviewed 14 suppliers each quarter and raised on-time delivery from 82% to 95%.
        ! Make the two columns for one job. An empty row is something to prepare for the interview.
      zh: |
        留一份写全所有经历的母版简历，每次投递时复制一份再删减。左边一列写对方的三项需求，右边写你最有力的证据。
        把这些证据挪到个人简介和每段经历的最前面。无关的内容，再得意也要压缩。定制改的是顺序和侧重，时间、职位和事实一律不能改。有了母版，十五分钟就能改好一份。
        > 需求：供应商管理。证据：每季度评估 14 家供应商，将准时交付率从 82% 提升至 95%。
        ! 为一个岗位列出这两列。空着的那一行，就是面试前要准备的。
  - title:
      en: Use the words they search for
      zh: 用对方会搜的词
    body:
      en: |
        Recruiters search by job title, tool and certificate. If your company called you a “customer happiness partner”, nobody will find you. Keep the official title and add the usual one in brackets.
        Use the advert’s term when it truly describes your work, and give both the abbreviation and the full name once. Put each keyword inside an achievement, since a bare list proves nothing. Replace internal project names with what the project was. Send real text, not a picture of it.
        > Customer happiness partner (customer service specialist). Kept 600 accounts up to date in the customer relationship management (CRM) system.
        ! Find three terms in your resume that only your former colleagues would understand.
      zh: |
        招聘方是按职位名、工具和证书来搜简历的。如果原公司管你叫“客户幸福官”，就没人搜得到你。保留正式职位，在括号里注明通用叫法。
        只要符合实际，就用招聘启事里的说法，缩写和全称各出现一次。关键词要放进具体成果里，光罗列证明不了什么。内部项目代号换成项目的实际内容。发送文字版，不要发图片。
        > 客户幸福官（客服专员）：在客户关系管理（CRM）系统中维护 600 家客户的资料。
        ! 在简历里找出三个只有老同事才看得懂的词。
  - title:
      en: Track your applications
      zh: 给投递做个记录
    body:
      en: |
        Record the company, role, date, version and outcome. After about twenty applications, the pattern suggests what to fix.
        - Few replies: the choice of jobs, or the top of your resume.
        - First interviews but no second: your examples.
        - Final rounds but no offer: fit, pay or a close competitor. Ask.
        Change one thing and try another batch. Follow up once after a week, and keep applying while you wait.
        > I applied for the buyer role on the 6th and am still very interested. I have three years in packaging procurement. Is there anything else that you need from me?
        ! Start the table with your last five applications.
      zh: |
        记下公司、岗位、日期、简历版本和结果。投到二十份左右，就能大致看出该改哪里。
        - 很少有回音：看选的岗位，或简历的开头部分。
        - 总是止步初试：看你讲的事例。
        - 到了终面没录用：可能是匹配度、薪资或对手更合适，不妨问一问。
        一次改一处，再投一批。一周没消息可以跟进一次，等待期间别停止投递。
        > 您好，我 6 号投递了采购岗位，仍然很感兴趣。我有三年包材采购经验，请问还需要补充什么材料吗？
        ! 建一张表，先填上最近的五次投递。
