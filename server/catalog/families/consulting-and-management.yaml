family: consulting-and-management
industry: business_services
competencies: [professional_knowledge, communication, planning, problem_solving, results_orientation]
keyTerms:
  en: [stakeholder, scope, objective, deadline, risk, priority, deliverable, budget, quality, client, alignment, evidence, milestone, feedback]
  zh: [相关方, 范围, 目标, 期限, 风险, 优先级, 交付, 预算, 质量, 客户, 共识, 依据, 里程碑, 反馈]
questions:
  - competency: professional_knowledge
    en: How do you get to know an unfamiliar industry in a week?
    zh: 你怎么在一周之内熟悉一个陌生行业？
  - competency: professional_knowledge
    en: What separates excellent work from acceptable work in your profession?
    zh: 在你这一行，优秀和合格的差别体现在哪里？
  - competency: professional_knowledge
    en: Where do AI tools help in your work, and where do you not trust them?
    zh: AI工具在你工作的哪些环节有帮助？哪些环节你不放心交给它？
  - competency: communication
    en: How do you help two parties who keep misunderstanding each other?
    zh: 双方总是误解彼此的意思，你会怎么帮他们沟通？
  - competency: communication
    en: How do you tell an important stakeholder something they do not want to hear?
    zh: 你怎么向重要的相关方说出他不想听的话？
  - competency: communication
    en: How do you adjust your message for executives and for frontline staff?
    zh: 面对高管和一线员工，你的表达方式会有什么不同？
  - competency: planning
    en: How do you agree on scope and expectations before work begins?
    zh: 工作开始之前，你怎么和对方约定范围与预期？
  - competency: planning
    en: How do you estimate the time for work that you have never done before?
    zh: 对从没做过的工作，你怎么估算所需时间？
  - competency: planning
    en: Two important commitments collide. How do you decide what gives way?
    zh: 两项重要承诺发生冲突，你怎么取舍？
  - competency: problem_solving
    en: Tell me about a time when the real problem was not the one you were given.
    zh: 请讲一次真正的问题和最初交给你的问题并不一样的经历。
  - competency: problem_solving
    en: Key information is missing and the deadline will not move. What do you do?
    zh: 关键信息缺失，期限又不能变，你会怎么办？
  - competency: problem_solving
    en: Halfway through, you realise that your approach is not working. What next?
    zh: 做到一半发现方法行不通，你接下来会怎么做？
  - competency: results_orientation
    en: Which result are you proudest of, and what was your own part in it?
    zh: 你最自豪的一项成果是什么？你个人起了什么作用？
  - competency: results_orientation
    en: How do you get results from people who do not report to you?
    zh: 对方不归你管，你怎么推动他们拿出结果？
  - competency: results_orientation
    en: How do you find out whether your work achieved what it was meant to?
    zh: 你怎么确认自己的工作真正达到了目的？
positions:
  - code: project-manager
    title: [Project Manager, 项目经理]
    aliases: [PMP, IT project manager, program manager, programme manager, delivery manager, PMO, change manager, portfolio coordinator, 项目管理, 项目主管, 交付经理]
    competencies: [professional_knowledge, communication, planning, problem_solving, results_orientation, leadership]
    task:
      - [kicking off a cross-functional project, 启动跨部门项目]
      - [building a realistic project schedule, 制定切实可行的项目计划]
      - [managing a request to change scope, 处理项目范围变更]
      - [closing a project and capturing lessons, 完成项目收尾与复盘]
    problem:
      - [a delay on the critical path, 关键路径上的任务延误]
      - [a key member pulled onto another project, 核心成员被其他项目抽走]
      - [a sponsor losing interest in the project, 项目发起人不再关心项目]
    tool:
      - [a work breakdown structure, 工作分解结构]
      - [a project risk register, 项目风险登记册]
      - [earned value analysis, 挣值分析]
  - code: project-coordinator
    title: [Project Coordinator, 项目助理]
    aliases: [project assistant, PMO analyst, PMO, 项目专员, 项目协调员]
    task:
      - [compiling a weekly project status report, 汇总项目周报]
      - [chasing open actions across teams, 跟催各团队的待办事项]
      - [preparing a steering committee meeting, 筹备项目指导委员会会议]
      - [checking deliverables before a phase review, 在阶段评审前核对交付物]
    problem:
      - [a project reported green that is really late, 项目上报正常实际已延期]
      - [team members not logging their hours, 项目成员不填报工时]
      - [a decision that nobody wrote down, 项目决定没有留下记录]
    tool:
      - [a Gantt chart, 甘特图]
      - [a RACI matrix, RACI职责矩阵]
      - [a project issue log, 项目问题跟踪表]
  - code: scrum-master
    title: [Scrum Master, 敏捷教练]
    aliases: [agile coach, agile delivery lead, Scrum, 敏捷项目经理, 敏捷专家]
    task:
      - [facilitating a sprint retrospective, 引导迭代回顾会]
      - [helping a team split large stories, 帮助团队拆分用户故事]
      - [introducing agile to a sceptical team, 向有疑虑的团队导入敏捷]
      - [removing a cross-team impediment, 清除跨团队的障碍]
    problem:
      - [stand-ups turning into status reports, 每日站会变成了汇报会]
      - [new work pushed in mid-sprint, 迭代中途不断插入需求]
      - [managers ranking teams by velocity, 管理层用速率给团队排名]
    tool:
      - [a burndown chart, 燃尽图]
      - [work-in-progress limits, 在制品数量限制]
      - [a definition of done, 完成的定义]
  - code: management-consultant
    title: [Management Consultant, 管理咨询顾问]
    aliases: [strategy consultant, business consultant, consultant, 咨询顾问, 战略咨询, 企业管理咨询]
    task:
      - [structuring an ambiguous client problem, 拆解客户的模糊问题]
      - [sizing a market with little data, 用有限的数据估算市场规模]
      - [interviewing a client's executives, 访谈客户高管]
      - [building the storyline of a final report, 搭建咨询报告的逻辑主线]
    problem:
      - [client staff withholding information, 客户员工不愿提供信息]
      - [findings that contradict the sponsor's view, 结论与委托人的想法相反]
      - [recommendations left on the shelf, 咨询方案被束之高阁]
    tool:
      - [a MECE issue tree, MECE议题树]
      - [the pyramid principle, 金字塔原理]
      - [an expert interview guide, 行业专家访谈提纲]
  - code: corporate-strategy-manager
    title: [Corporate Strategy Manager, 战略规划经理]
    aliases: [strategy manager, strategic planning analyst, 战略分析师, 战略经理, 企划经理]
    task:
      - [drafting a five-year company strategy, 编制公司五年战略规划]
      - [evaluating entry into a new market, 评估是否进入新市场]
      - [running an executive strategy workshop, 组织高管战略研讨会]
      - [turning strategy into annual priorities, 把战略解码为年度重点]
    problem:
      - [a budget that ignores the strategy, 预算安排与战略脱节]
      - [a new technology threatening the core business, 新技术冲击主营业务]
      - [business units all claiming top priority, 各业务单元都要求优先投入]
    tool:
      - [Porter's five forces, 波特五力模型]
      - [scenario planning, 情景规划法]
      - [a strategy map, 战略地图]
  - code: general-manager
    title: [General Manager, 总经理]
    aliases: [CEO, managing director, chief executive, manager, director, business owner, founder, president, executive director, business manager, entrepreneur, 首席执行官, 副总经理, 分公司总经理, 经理, 老总, 副总]
    competencies: [professional_knowledge, communication, planning, problem_solving, results_orientation, leadership]
    task:
      - [setting the company's annual business goals, 确定公司年度经营目标]
      - [building an executive team, 搭建高管团队]
      - [turning around a loss-making business, 带领亏损业务扭亏]
      - [winning board support for a major decision, 争取董事会支持重大决策]
    problem:
      - [only three months of cash remaining, 公司现金只够维持三个月]
      - [two executives in open conflict, 两位高管公开对立]
      - [the loss of the company's largest customer, 公司失去最大的客户]
    tool:
      - [a profit and loss statement, 经营损益表]
      - [a monthly business review, 月度经营分析会]
      - [executive performance agreements, 高管经营责任书]
  - code: chief-operating-officer
    title: [Chief Operating Officer, 首席运营官]
    aliases: [COO, director of operations, business operations manager, 运营副总, 常务副总, 营运总监]
    competencies: [professional_knowledge, communication, planning, problem_solving, results_orientation, leadership]
    task:
      - [scaling operations into new regions, 把运营体系复制到新区域]
      - [aligning sales promises with delivery capacity, 协调销售承诺与交付能力]
      - [leading a company-wide cost programme, 推动全公司降本增效]
      - [deciding what to outsource, 决定哪些业务环节外包]
    problem:
      - [service quality slipping during rapid growth, 快速扩张中服务质量下滑]
      - [departments meeting targets while customers suffer, 部门指标达成但客户不满]
      - [a major disruption halting operations, 重大突发事件导致业务停摆]
    tool:
      - [a company operating dashboard, 公司运营仪表盘]
      - [a business continuity plan, 业务连续性计划]
      - [a target operating model, 目标运营模式]
  - code: chief-technology-officer
    title: [Chief Technology Officer, 首席技术官]
    aliases: [CTO, VP of engineering, technical director, 技术总监, 研发总监, 技术副总]
    competencies: [professional_knowledge, communication, planning, problem_solving, results_orientation, leadership]
    task:
      - [setting a company's technology strategy, 制定公司技术战略]
      - [choosing between building and buying technology, 在自研与外购之间决策]
      - [structuring a growing engineering organisation, 设计研发组织的架构]
      - [explaining technology spending to investors, 向投资人解释研发投入]
    problem:
      - [a major technology bet going wrong, 重大技术路线选择失误]
      - [engineering output falling as the team grows, 研发人数增加产出却下降]
      - [dependence on a single technology supplier, 核心技术受制于单一供应商]
    tool:
      - [a technology radar, 技术雷达]
      - [a technical governance committee, 技术委员会机制]
      - [a research investment portfolio, 研发投入组合分析]
  - code: management-trainee
    title: [Management Trainee, 管理培训生]
    aliases: [graduate trainee, leadership trainee, 管培生, 储备干部, 储备经理]
    task:
      - [getting up to speed in a new rotation, 快速适应新的轮岗岗位]
      - [learning the business on the front line, 在一线岗位学习业务]
      - [presenting an improvement project to executives, 向高管汇报改善课题]
      - [leading a small team for the first time, 第一次带领小团队]
    problem:
      - [experienced staff dismissing a trainee's ideas, 老员工不把管培生的建议当回事]
      - [a rotation with no real work assigned, 轮岗部门不安排实质工作]
      - [a final placement that differs from expectations, 定岗结果与期望不符]
    tool:
      - [an individual development plan, 个人发展计划]
      - [regular mentor meetings, 导师定期辅导]
      - [a rotation journal, 轮岗学习日志]
  - code: business-process-consultant
    title: [Business Process Consultant, 流程管理顾问]
    aliases: [process improvement specialist, transformation consultant, change manager, 流程优化, 流程管理, 数字化转型顾问]
    task:
      - [mapping an order-to-cash process, 梳理从订单到回款的流程]
      - [removing needless approval steps, 精简多余的审批环节]
      - [choosing processes to automate, 筛选适合自动化的流程]
      - [preparing staff for a new way of working, 推动员工接受新的工作方式]
    problem:
      - [a cross-department process with no owner, 跨部门流程没有责任人]
      - [staff working around the official process, 员工绕开正式流程办事]
      - [a new system copying a bad process, 新系统照搬了低效的旧流程]
    tool:
      - [process mining, 流程挖掘工具]
      - [the APQC process classification framework, APQC流程分类框架]
      - [the ADKAR change model, ADKAR变革模型]
  - code: esg-consultant
    title: [ESG Consultant, ESG咨询顾问]
    aliases: [sustainability consultant, ESG analyst, CSR manager, ESG专员, 可持续发展经理, 企业社会责任]
    task:
      - [identifying a company's material ESG topics, 识别企业的ESG重要议题]
      - [compiling a sustainability report, 编制可持续发展报告]
      - [setting measurable sustainability targets, 设定可衡量的可持续目标]
      - [responding to an ESG rating questionnaire, 回复ESG评级问卷]
    problem:
      - [a green claim with no evidence behind it, 环保宣传缺乏证据支撑]
      - [subsidiaries unable to supply ESG data, 子公司提供不出ESG数据]
      - [labour violations found at a supplier, 供应商被曝违规用工]
    tool:
      - [the GRI Standards, GRI报告标准]
      - [a double materiality matrix, 双重重要性矩阵]
      - [the ISSB disclosure standards, ISSB披露准则]
  - code: translator
    title: [Translator, 笔译员]
    aliases: [written translator, English translator, translation, linguist, subtitler, 翻译, 英语翻译, 日语翻译, 笔译]
    task:
      - [translating a technical manual, 翻译技术手册]
      - [researching an unfamiliar term, 查证陌生的专业术语]
      - [post-editing machine translation, 对机器翻译做译后编辑]
      - [revising another translator's work, 审校其他译员的译稿]
    problem:
      - [an ambiguous sentence in the source text, 原文句子存在歧义]
      - [wordplay with no equivalent in the target language, 原文的双关语无法直译]
      - [a client's edits introducing language errors, 客户把正确的译文改错]
    tool:
      - [translation memory in Trados, Trados翻译记忆库]
      - [a bilingual termbase, 双语术语库]
      - [parallel texts, 平行文本]
  - code: interpreter
    title: [Interpreter, 口译员]
    aliases: [conference interpreter, business interpreter, 口译, 同声传译, 陪同翻译, 现场翻译]
    task:
      - [interpreting a business negotiation, 为商务谈判做交替传译]
      - [preparing for a specialist conference, 为专业会议做译前准备]
      - [interpreting simultaneously for a fast speaker, 为语速很快的发言人做同传]
      - [interpreting on a factory tour, 陪同外宾参观工厂并口译]
    problem:
      - [a key figure that was not heard clearly, 没有听清关键数字]
      - [a speaker making an offensive remark, 发言人说了冒犯对方的话]
      - [a listener disputing the interpretation, 听众当场质疑译文]
    tool:
      - [consecutive note-taking, 口译笔记法]
      - [an interpreting booth console, 同传译员机]
      - [a pre-meeting glossary, 会前词汇表]
  - code: localization-manager
    title: [Localization Manager, 本地化经理]
    aliases: [localization specialist, translation project manager, 本地化, 翻译项目经理, 游戏本地化]
    task:
      - [launching a product in several languages at once, 同步发布产品的多语言版本]
      - [selecting freelance linguists, 筛选自由译员]
      - [reviewing translations inside the product, 在产品中做语言测试]
      - [checking content for cultural fit, 审查内容的文化适配性]
    problem:
      - [source text changing after translation starts, 开译后原文不断改动]
      - [strings sent out with no context, 待译字符串缺少上下文]
      - [a regional office rejecting the translation, 当地团队不认可译文]
    tool:
      - [a translation management system, 翻译管理系统]
      - [pseudo-localisation, 伪本地化测试]
      - [the MQM quality framework, MQM翻译质量框架]
  - code: industry-research-consultant
    title: [Industry Research Consultant, 产业研究员]
    aliases: [industry analyst, feasibility consultant, think tank researcher, 产业规划师, 可研报告编制, 产业咨询]
    task:
      - [mapping an industry's value chain, 绘制产业链图谱]
      - [writing a feasibility study, 编写可行性研究报告]
      - [planning the industries for a business park, 规划园区的主导产业]
      - [analysing how a policy affects a sector, 分析政策对产业的影响]
    problem:
      - [published statistics that contradict each other, 公开统计数据互相矛盾]
      - [a client wanting an unviable project endorsed, 委托方要求论证不可行的项目]
      - [an expert panel rejecting a study, 报告未通过专家评审]
    tool:
      - [statistical yearbooks, 统计年鉴]
      - [location quotient analysis, 区位熵分析]
      - [project sensitivity analysis, 项目敏感性分析]
  - code: operations-manager
    title: [Operations Manager, 运营经理]
    aliases: [business operations manager, ops manager, operations supervisor, operations coordinator, 运营主管, 营运经理]
    task:
      - [setting weekly operating targets, 制定每周经营指标]
      - [matching staffing to the workload, 按业务量调配人手]
      - [running a monthly operations review, 组织月度业务复盘]
      - [standardising how several teams work, 统一多个团队的作业流程]
    problem:
      - [operating costs rising faster than revenue, 运营成本涨得比收入快]
      - [a growing backlog of customer orders, 客户订单越积越多]
      - [work stalling between two departments, 工作卡在两个部门之间]
    tool:
      - [an operations scorecard, 运营指标记分卡]
      - [a capacity forecast, 业务承载量预测表]
      - [a business continuity plan for daily operations, 日常运营连续性预案]
