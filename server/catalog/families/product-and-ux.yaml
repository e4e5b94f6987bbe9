family: product-and-ux
industry: internet
competencies: [professional_knowledge, customer_focus, communication, problem_solving, results_orientation]
keyTerms:
  en: [user, scenario, requirement, prototype, research, priority, metric, feedback, iteration, flow, usability, hypothesis, value, tradeoff]
  zh: [用户, 场景, 需求, 原型, 调研, 优先级, 指标, 反馈, 迭代, 流程, 易用性, 假设, 价值, 取舍]
questions:
  - competency: professional_knowledge
    en: Pick a product you use often. What would you improve, and why?
    zh: 选一款你常用的产品，你会改进哪里？为什么？
  - competency: professional_knowledge
    en: How do you test an idea cheaply before it is built?
    zh: 在投入开发之前，你怎么低成本地验证一个想法？
  - competency: professional_knowledge
    en: What do you look for when you study a competing product?
    zh: 研究竞品时，你重点看什么？
  - competency: customer_focus
    en: How do you separate what users ask for from what they need?
    zh: 你怎么区分用户提出的要求和他们真正的需求？
  - competency: customer_focus
    en: Tell me about a time when users proved your assumption wrong.
    zh: 请讲一次用户推翻了你原有假设的经历。
  - competency: customer_focus
    en: A change would raise revenue but annoy users. How do you weigh it?
    zh: 某项改动能增加收入却会打扰用户，你怎么权衡？
  - competency: communication
    en: An executive wants a solution that you believe is wrong. How do you make your case?
    zh: 高管想要的方案你认为不对，你会怎么表达意见？
  - competency: communication
    en: Engineers say your proposal is too expensive to build. How do you move forward?
    zh: 研发说你的方案实现成本太高，你怎么往下推进？
  - competency: communication
    en: How do you handle conflicting feedback in a review?
    zh: 评审会上各方意见互相冲突，你怎么处理？
  - competency: problem_solving
    en: The numbers and the user interviews point in different directions. What do you do?
    zh: 数据和用户访谈的结论不一致，你会怎么办？
  - competency: problem_solving
    en: How do you simplify something that has grown too complicated for new users?
    zh: 一个功能已经复杂到新用户看不懂，你会怎么简化？
  - competency: problem_solving
    en: How do you make a decision when you have no access to users?
    zh: 接触不到用户时，你依据什么做判断？
  - competency: results_orientation
    en: Which piece of your work had the greatest effect, and how did you measure it?
    zh: 你做过的哪项工作效果最明显？是怎么衡量的？
  - competency: results_orientation
    en: Half the scope must go to meet a launch date. How do you choose?
    zh: 为了按期上线必须砍掉一半内容，你怎么选？
  - competency: results_orientation
    en: Something you worked on launches and hardly anyone uses it. What do you do next?
    zh: 你参与的功能上线后几乎没人用，接下来你会怎么做？
positions:
  - code: product-manager
    title: [Product Manager, 产品经理]
    aliases: [PM, product owner, associate product manager, 产品专员, 产品助理, 互联网产品经理]
    task:
      - [writing a product requirements document, 撰写产品需求文档]
      - [prioritising a crowded feature backlog, 给需求池排优先级]
      - [defining a minimum viable product, 定义最小可行产品]
      - [accepting a feature before launch, 在上线前验收功能]
    problem:
      - [a missing business rule found during development, 开发中才发现需求有遗漏]
      - [a competitor launching the same feature first, 竞品抢先上线同样的功能]
      - [users revolting against a redesign, 改版遭到老用户强烈反对]
    tool:
      - [Axure prototypes, Axure原型]
      - [the Kano model, KANO模型]
      - [user story mapping, 用户故事地图]
  - code: enterprise-product-manager
    title: [Enterprise Product Manager, B端产品经理]
    aliases: [B2B product manager, SaaS product manager, B端产品, SaaS产品经理, 后台产品经理]
    task:
      - [designing roles and permissions for a system, 设计系统的角色权限]
      - [turning custom requests into standard features, 把定制需求抽象成标准功能]
      - [shadowing staff at a customer's workplace, 到客户现场跟岗调研]
      - [packaging features into subscription tiers, 划分SaaS产品的版本套餐]
    problem:
      - [a large customer dictating the roadmap, 大客户左右产品规划]
      - [buyers and daily users wanting opposite things, 采购方与使用者诉求相反]
      - [configuration options multiplying out of control, 系统配置项越加越多]
    tool:
      - [swimlane diagrams, 泳道流程图]
      - [a document status diagram, 单据状态流转图]
      - [tenant usage reports, 租户使用情况报表]
  - code: growth-product-manager
    title: [Growth Product Manager, 增长产品经理]
    aliases: [growth PM, growth hacker, 用户增长, 增长产品, C端产品经理]
    task:
      - [redesigning new user onboarding, 优化新用户引导流程]
      - [designing a referral reward loop, 设计邀请裂变机制]
      - [finding the action that predicts retention, 找出影响留存的关键行为]
      - [building a backlog of growth experiments, 规划增长实验清单]
    problem:
      - [sign-ups rising while activation falls, 注册量上涨但激活率下降]
      - [users leaving once subsidies end, 补贴一停用户就流失]
      - [an experiment's lift fading after rollout, 实验收益在全量后消失]
    tool:
      - [the AARRR model, AARRR模型]
      - [a north star metric, 北极星指标]
      - [a split testing platform, AB实验平台]
  - code: ai-product-manager
    title: [AI Product Manager, AI产品经理]
    aliases: [LLM product manager, machine learning PM, 大模型产品经理, 人工智能产品经理, AIGC产品]
    task:
      - [judging whether a use case suits AI, 判断场景是否适合用AI]
      - [defining acceptance criteria for model output, 制定模型效果的验收标准]
      - [designing a handover from AI to people, 设计AI转人工的兜底流程]
      - [comparing model suppliers for a feature, 为功能选型大模型]
    problem:
      - [an impressive demo failing on real inputs, 演示惊艳但真实场景效果差]
      - [inference costs exceeding feature revenue, 推理成本高于功能收入]
      - [users trusting a wrong AI answer, 用户轻信了AI的错误回答]
    tool:
      - [a library of bad model cases, 模型错误案例库]
      - [a low-code agent builder, 低代码智能体平台]
      - [blind side-by-side evaluation, 双盲对比评测]
  - code: data-product-manager
    title: [Data Product Manager, 数据产品经理]
    aliases: [analytics product manager, data platform PM, 数据产品, 数据中台产品, BI产品经理]
    task:
      - [specifying event tracking for an app, 设计应用的埋点方案]
      - [planning a user tagging platform, 规划用户标签平台]
      - [designing a self-service query tool, 设计自助取数工具]
      - [proving the value of a data platform, 衡量数据平台的业务价值]
    problem:
      - [tracking events lost after an app release, 发版后埋点数据丢失]
      - [one metric name with several definitions, 同名指标存在多种口径]
      - [analysts bypassing the data platform, 分析师绕开平台自己取数]
    tool:
      - [a metrics dictionary, 指标字典]
      - [a customer data platform, 客户数据平台]
      - [a behavioural analytics suite, 用户行为分析系统]
  - code: hardware-product-manager
    title: [Hardware Product Manager, 硬件产品经理]
    aliases: [device product manager, consumer electronics PM, 智能硬件产品经理, 硬件产品, 消费电子产品经理]
    task:
      - [defining the specification of a new device, 定义新硬件的产品规格]
      - [trading features against a target unit cost, 按目标成本取舍硬件配置]
      - [running home trials of a prototype, 组织样机的用户试用]
      - [planning the end of a device's life, 规划硬件产品的退市]
    problem:
      - [a design change after tooling is cut, 开模后需要修改产品定义]
      - [a high return rate on a new device, 新品上市后退货率偏高]
      - [a certification delay threatening the launch, 认证延误影响上市时间]
    tool:
      - [a stage-gate development process, IPD阶段评审流程]
      - [a competitor teardown report, 竞品拆机报告]
      - [a product cost breakdown, 整机成本构成表]
  - code: monetization-product-manager
    title: [Monetization Product Manager, 商业化产品经理]
    aliases: [ads product manager, subscription product manager, 广告产品经理, 商业产品, 会员产品经理]
    task:
      - [introducing a new advertising placement, 设计新的广告位]
      - [designing membership benefits and prices, 设计会员权益与定价]
      - [setting the rules of an ad auction, 制定广告竞价规则]
      - [improving a subscription paywall, 优化订阅付费页]
    problem:
      - [heavier ad load hurting retention, 广告增多导致留存下降]
      - [advertisers' conversion costs overshooting their bids, 广告主转化成本超出出价]
      - [complaints about automatic renewal, 用户投诉自动续费]
    tool:
      - [an eCPM breakdown, eCPM拆解分析]
      - [price sensitivity testing, 价格敏感度测试]
      - [a long-term holdout group, 长期对照组]
  - code: payments-product-manager
    title: [Payments Product Manager, 支付产品经理]
    aliases: [fintech product manager, checkout PM, 支付产品, 交易产品经理, 清结算产品]
    task:
      - [designing a checkout payment flow, 设计收银台支付流程]
      - [specifying partial refund rules, 制定部分退款规则]
      - [designing merchant settlement and splits, 设计商户结算与分账]
      - [adding a new payment channel, 接入新的支付渠道]
    problem:
      - [a customer charged for an unpaid order, 用户已扣款但订单未支付]
      - [a fall in payment success rate, 支付成功率突然下滑]
      - [a payment regulation changing at short notice, 支付监管要求临时调整]
    tool:
      - [a funds flow diagram, 资金流向图]
      - [payment routing rules, 支付路由规则]
      - [channel reconciliation files, 支付渠道对账文件]
  - code: product-director
    title: [Product Director, 产品总监]
    aliases: [head of product, VP of product, CPO, 产品负责人, 产品线负责人]
    competencies: [professional_knowledge, customer_focus, communication, problem_solving, results_orientation, leadership]
    task:
      - [setting a three-year product vision, 制定三年产品愿景]
      - [allocating investment across product lines, 在各产品线间分配资源]
      - [developing the judgement of product managers, 培养产品经理的判断力]
      - [deciding to shut down a product, 决定关停一条产品线]
    problem:
      - [a flagship product that has stopped growing, 主力产品增长停滞]
      - [two teams building overlapping products, 两个团队在做重叠的产品]
      - [a founder changing direction every month, 创始人每月都改产品方向]
    tool:
      - [an outcome-based product roadmap, 以结果为导向的产品路线图]
      - [a product portfolio matrix, 产品组合矩阵]
      - [product-market fit surveys, 产品市场契合度调研]
  - code: ui-designer
    title: [UI Designer, UI设计师]
    aliases: [user interface designer, UI/UX designer, app designer, UI, 界面设计师, UI设计]
    task:
      - [setting the visual hierarchy of a screen, 梳理界面的视觉层级]
      - [drawing a consistent set of interface icons, 绘制风格统一的界面图标]
      - [adapting an interface for dark mode, 为界面适配深色模式]
      - [checking the built interface against the design, 走查界面的设计还原度]
    problem:
      - [real content breaking a tidy layout, 真实内容撑破了界面布局]
      - [a brand colour with too little contrast, 品牌色对比度不足]
      - [inconsistent styles across product screens, 产品各页面风格不统一]
    tool:
      - [Figma auto layout, Figma自动布局]
      - [design tokens, 设计变量]
      - [platform interface guidelines, iOS与安卓设计规范]
  - code: ux-designer
    title: [UX Designer, 交互设计师]
    aliases: [interaction designer, product designer, user experience designer, UX设计师, 用户体验设计, UE设计]
    task:
      - [organising an app's information architecture, 梳理应用的信息架构]
      - [streamlining a multi-step form, 简化多步骤表单]
      - [designing empty and error states, 设计空状态与异常状态]
      - [prototyping a gesture interaction, 制作手势交互原型]
    problem:
      - [users failing to find a key function, 用户找不到关键功能入口]
      - [people tapping a destructive action by accident, 用户经常误触删除操作]
      - [experts and novices needing different flows, 新手与熟手需要不同流程]
    tool:
      - [a user journey map, 用户旅程图]
      - [Nielsen's usability heuristics, 尼尔森可用性原则]
      - [low-fidelity wireframes, 低保真线框图]
  - code: user-researcher
    title: [User Researcher, 用户研究员]
    aliases: [UX researcher, UXR, design researcher, 用研, 用户研究, 体验研究员]
    task:
      - [moderating a usability test, 主持可用性测试]
      - [recruiting the right research participants, 招募合适的受访用户]
      - [conducting an in-depth user interview, 开展用户深度访谈]
      - [turning interview notes into insights, 从访谈记录中提炼洞察]
    problem:
      - [a participant who only gives polite answers, 受访者只说客气话]
      - [research findings ignored by the team, 研究结论不被团队采纳]
      - [an observer leading the participant, 旁听同事诱导受访者]
    tool:
      - [affinity mapping, 亲和图法]
      - [the System Usability Scale, 系统可用性量表]
      - [a diary study, 用户日记研究]
  - code: it-business-analyst
    title: [IT Business Analyst, 需求分析师]
    aliases: [business analyst, systems analyst, BA, 需求工程师, 业务分析师, 系统分析师]
    task:
      - [running a requirements workshop, 组织需求研讨会]
      - [documenting current and future processes, 梳理现状与目标业务流程]
      - [writing testable acceptance criteria, 编写可验证的验收条件]
      - [assessing the impact of a requirement change, 评估需求变更的影响]
    problem:
      - [two departments giving contradictory requirements, 两个部门的需求互相矛盾]
      - [business rules buried in an old system, 业务规则只存在于老系统里]
      - [users rejecting what they had signed off, 用户不认可已确认的需求]
    tool:
      - [BPMN process models, BPMN流程模型]
      - [written use case specifications, 用例规约]
      - [a decision table, 业务决策表]
  - code: technical-writer
    title: [Technical Writer, 技术文档工程师]
    aliases: [documentation engineer, technical author, information developer, 文档工程师, 技术写作, 资料开发]
    task:
      - [writing a quick start guide, 编写快速入门指南]
      - [documenting an API with examples, 编写带示例的API文档]
      - [interviewing engineers about a new feature, 向工程师了解新功能细节]
      - [restructuring a sprawling help centre, 重构庞杂的帮助中心]
    problem:
      - [documentation lagging behind the product, 文档落后于产品版本]
      - [readers getting stuck on one procedure, 读者总卡在同一操作步骤]
      - [engineers with no time to review drafts, 工程师没时间审阅文档]
    tool:
      - [DITA topics, DITA结构化写作]
      - [a documentation style guide, 技术文档风格指南]
      - [a docs-as-code workflow, 文档即代码工作流]
  - code: content-designer
    title: [Content Designer, UX文案设计师]
    aliases: [UX writer, conversation designer, product copywriter, 体验文案, 产品文案, 对话设计师]
    task:
      - [rewriting confusing error messages, 改写难懂的报错提示]
      - [naming a new product feature, 给产品新功能命名]
      - [wording a permission request, 撰写权限申请的提示语]
      - [scripting a voice assistant dialogue, 设计语音助手的对话]
    problem:
      - [legal wording that users cannot understand, 法务措辞让用户看不懂]
      - [one feature called by three names, 同一功能有三种叫法]
      - [translated labels overflowing their buttons, 译文超出按钮的长度]
    tool:
      - [a voice and tone guide, 产品语气指南]
      - [an interface copy audit, 界面文案盘点表]
      - [comprehension testing, 文案理解度测试]
