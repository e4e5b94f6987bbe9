family: customer-service
industry: sales_marketing
competencies: [professional_knowledge, customer_focus, communication, problem_solving, adaptability]
keyTerms:
  en: [listen, empathy, apology, solution, complaint, escalation, satisfaction, response, policy, record, resolution, patience, verify, feedback]
  zh: [倾听, 共情, 致歉, 方案, 投诉, 升级, 满意度, 响应, 规定, 记录, 解决, 耐心, 核实, 回访]
questions:
  - competency: professional_knowledge
    en: How do you tell whether a customer has been served well?
    zh: 你怎么判断一次服务做得好不好？
  - competency: professional_knowledge
    en: When should a case be escalated, and what should go with it?
    zh: 什么情况下应该升级处理？升级时要交代清楚什么？
  - competency: professional_knowledge
    en: How do you balance speed of response with really solving the problem?
    zh: 你怎么平衡响应速度和真正解决问题？
  - competency: customer_focus
    en: Tell me about an unhappy customer whom you won back.
    zh: 请讲一次你挽回不满客户的经历。
  - competency: customer_focus
    en: A customer's request is reasonable but against policy. What do you do?
    zh: 客户的要求合情合理却不符合规定，你会怎么办？
  - competency: customer_focus
    en: A customer is in touch for the third time about one issue. What do you do differently?
    zh: 客户为同一个问题第三次找来，你的处理会有什么不同？
  - competency: communication
    en: What do you say in the first minute with a furious customer?
    zh: 面对怒气冲冲的客户，头一分钟你会说什么？
  - competency: communication
    en: How do you say no while keeping the customer's trust?
    zh: 你怎么在拒绝客户的同时保住他的信任？
  - competency: communication
    en: How do you help someone who cannot describe their problem clearly?
    zh: 客户说不清自己的问题，你怎么引导？
  - competency: problem_solving
    en: You do not know the answer and the customer is waiting. What do you do?
    zh: 客户在等答复，而你不知道答案，会怎么办？
  - competency: problem_solving
    en: The fix depends on another department that is not responding. How do you move it along?
    zh: 问题要靠其他部门解决，对方却不回应，你怎么推动？
  - competency: problem_solving
    en: Many customers raise the same complaint. How do you get the cause fixed?
    zh: 很多客户都在投诉同一件事，你怎么推动从源头解决？
  - competency: adaptability
    en: How do you reset after a hostile conversation?
    zh: 经历一次很不友好的沟通之后，你怎么调整状态？
  - competency: adaptability
    en: Enquiries suddenly triple. How do you change the way you work?
    zh: 咨询量突然涨到三倍，你会怎么调整工作方式？
  - competency: adaptability
    en: Products and policies change every week. How do you keep up?
    zh: 产品和政策每周都在变，你怎么跟上？
positions:
  - code: customer-service-representative
    title: [Customer Service Representative, 客服专员]
    aliases: [customer service agent, customer support, CSR, customer service advisor, customer care, customer service assistant, customer relations officer, customer experience agent, client services, member services, support agent, 客服, 客服代表, 客户服务]
    task:
      - [answering a question about a bill, 解答客户的账单疑问]
      - [verifying identity before changing an account, 在修改账户前核实客户身份]
      - [logging a request for another department, 为客户登记并转派工单]
      - [following up on a resolved case, 回访已处理完的问题]
    problem:
      - [a colleague having given the wrong answer, 同事之前给了客户错误答复]
      - [a customer insisting on speaking to a manager, 客户坚持要找经理]
      - [a promised reply that is overdue, 承诺的答复时间已经超过]
    tool:
      - [a customer service knowledge base, 客服知识库]
      - [a customer's contact history, 客户历史服务记录]
      - [a goodwill compensation allowance, 客服补偿权限]
  - code: call-center-agent
    title: [Call Center Agent, 呼叫中心坐席]
    aliases: [call centre operator, hotline agent, call handler, telephone operator, switchboard operator, contact centre advisor, 电话客服, 话务员, 热线客服, 接线员]
    task:
      - [taking control of a rambling call, 引导通话回到正题]
      - [putting a caller on hold and transferring, 让来电客户等待并转接]
      - [typing notes while on a call, 边接电话边记录要点]
      - [explaining steps by voice alone, 仅靠语音指导客户操作]
    problem:
      - [a caller who keeps swearing, 来电客户持续辱骂]
      - [a call dropping before the issue is solved, 问题没解决通话就断了]
      - [the system freezing in the middle of a call, 通话中业务系统卡死]
    tool:
      - [a softphone console, 坐席软电话]
      - [average handle time, 平均通话处理时长]
      - [standard call greetings and closings, 电话服务规范用语]
  - code: live-chat-agent
    title: [Live Chat Agent, 在线客服]
    aliases: [chat support agent, online customer service, 网络客服, 文字客服, 线上客服, 居家客服, 淘宝客服, 电商客服]
    task:
      - [handling several chats at once, 同时接待多个在线会话]
      - [conveying warmth in written replies, 用文字传达服务的温度]
      - [taking over a conversation from a chatbot, 接手机器人转来的会话]
      - [diagnosing an issue from screenshots, 根据截图判断客户的问题]
    problem:
      - [a reply pasted into the wrong chat, 回复发到了别的会话里]
      - [a customer complaining of robotic answers, 客户抱怨回复像机器人]
      - [a chat screenshot posted out of context, 聊天截图被断章取义发上网]
    tool:
      - [canned replies, 快捷回复短语]
      - [a live chat workbench, 在线客服工作台]
      - [first response time, 首次响应时长]
  - code: after-sales-service-specialist
    title: [After-Sales Service Specialist, 售后服务专员]
    aliases: [after-sales coordinator, returns specialist, warranty administrator, 售后客服, 售后专员, 售后文员]
    task:
      - [deciding whether a fault is under warranty, 判定故障是否在保修范围]
      - [arranging a return or replacement, 为客户办理退换货]
      - [booking a repair visit, 预约安排上门维修]
      - [notifying customers of a product recall, 通知客户产品召回]
    problem:
      - [a product failing again after repair, 产品修好后再次故障]
      - [a fault just after the warranty ends, 产品刚过保就出问题]
      - [a long wait for a spare part, 维修配件长时间缺货]
    tool:
      - [the warranty policy, 三包与保修政策]
      - [a return authorisation form, 退货授权单]
      - [a serial number lookup, 产品序列号查询系统]
  - code: complaints-specialist
    title: [Complaints Specialist, 投诉处理专员]
    aliases: [escalations specialist, customer relations officer, 客诉专员, 投诉专员, 高级客诉, 消保专员]
    task:
      - [establishing the facts of a serious complaint, 调查重大投诉的事实经过]
      - [negotiating compensation with a complainant, 与投诉人协商赔偿]
      - [answering a complaint referred by a regulator, 答复监管部门转办的投诉]
      - [writing a final response to a complaint, 撰写投诉的最终答复]
    problem:
      - [a customer threatening to go to the media, 客户扬言要找媒体曝光]
      - [a compensation demand far above the loss, 索赔金额远超实际损失]
      - [many customers complaining as a group, 多名客户集体维权]
    tool:
      - [consumer protection law, 消费者权益保护法]
      - [a complaint grading standard, 投诉分级标准]
      - [a complaint settlement letter, 投诉和解确认书]
  - code: customer-service-manager
    title: [Customer Service Manager, 客服经理]
    aliases: [call center manager, support team leader, contact centre manager, 客服主管, 客服组长, 客服总监]
    competencies: [professional_knowledge, customer_focus, communication, problem_solving, adaptability, leadership]
    task:
      - [setting targets for a support team, 设定客服团队的考核指标]
      - [coaching an agent with low satisfaction scores, 辅导满意度偏低的客服]
      - [managing an outsourced contact centre, 管理外包客服中心]
      - [setting how much agents may decide alone, 划定一线客服的授权范围]
    problem:
      - [high turnover among support agents, 客服人员流失率居高不下]
      - [agents closing cases early to meet targets, 客服为达标提前结单]
      - [a promotion launched without telling support, 活动上线却没通知客服]
    tool:
      - [first contact resolution, 一次解决率]
      - [a live queue wallboard, 话务实时监控大屏]
      - [the COPC standard, COPC客户运营标准]
  - code: customer-success-manager
    title: [Customer Success Manager, 客户成功经理]
    aliases: [CSM, client success specialist, renewals manager, 客户成功, 续费顾问, 客户运营]
    task:
      - [onboarding a new subscription customer, 带新签客户上手产品]
      - [leading a quarterly value review, 主持季度价值回顾会]
      - [preparing an account for renewal, 推进客户续约]
      - [spotting an opportunity to expand an account, 发掘客户的增购机会]
    problem:
      - [product usage falling before renewal, 续约前客户使用量下滑]
      - [a customer sold an unsuitable plan, 客户买了不适合的版本]
      - [a new client executive favouring a competitor, 客户新任负责人倾向竞品]
    tool:
      - [a customer health score, 客户健康度评分]
      - [a joint success plan, 客户成功计划]
      - [net revenue retention, 净收入留存率]
  - code: service-quality-analyst
    title: [Service Quality Analyst, 客服质检专员]
    aliases: [call quality analyst, call monitoring specialist, 客服质检, 话务质检, 录音质检]
    task:
      - [scoring a recorded service call, 给客服录音评分]
      - [choosing which conversations to sample, 确定会话的抽检范围]
      - [calibrating scores among reviewers, 校准质检员的评分尺度]
      - [giving an agent feedback on a call, 向坐席反馈质检结果]
    problem:
      - [an agent disputing a deduction, 坐席对质检扣分不服]
      - [high quality scores alongside unhappy customers, 质检分很高客户却不满意]
      - [an agent disclosing customer details on a call, 坐席在通话中泄露客户信息]
    tool:
      - [a call quality scorecard, 服务质检评分表]
      - [speech analytics software, 智能语音质检系统]
      - [a critical error list, 服务致命错误清单]
  - code: customer-service-trainer
    title: [Customer Service Trainer, 客服培训师]
    aliases: [call center trainer, support trainer, 客服培训, 客服讲师, 话术培训师]
    task:
      - [preparing new agents for their first calls, 带新客服做上线前准备]
      - [teaching agents to calm upset customers, 教客服安抚客户情绪]
      - [writing service scripts for a new product, 为新业务编写服务话术]
      - [building a lesson from real conversations, 用真实会话编写培训案例]
    problem:
      - [trainees passing tests but freezing on calls, 学员考试过关上线却发懵]
      - [a policy change needing same-day training, 新政策需要当天培训到位]
      - [veteran agents skipping refresher sessions, 老客服不愿参加复训]
    tool:
      - [simulated customer calls, 模拟客户来电演练]
      - [side-by-side call listening, 跟线旁听]
      - [an agent certification test, 客服上岗认证考核]
  - code: workforce-management-analyst
    title: [Workforce Management Analyst, 客服排班师]
    aliases: [WFM analyst, call center scheduler, real-time analyst, 排班专员, 话务预测, 现场管理专员]
    task:
      - [forecasting contact volume by half hour, 按半小时预测话务量]
      - [building fair rosters for agents, 为坐席编排公平的班表]
      - [moving agents between queues in real time, 实时调配各队列的坐席]
      - [planning support staffing for a sales peak, 测算大促期间的客服人力]
    problem:
      - [a wave of agent absences on one morning, 多名坐席同一天临时缺勤]
      - [call abandonment spiking at lunchtime, 午间电话放弃率飙升]
      - [agents refusing night shifts, 坐席都不愿上夜班]
    tool:
      - [the Erlang C formula, Erlang C排队公式]
      - [a schedule adherence report, 排班遵时率报表]
      - [a shrinkage allowance, 人力损耗率]
  - code: customer-experience-specialist
    title: [Customer Experience Specialist, 客户体验专员]
    aliases: [CX manager, voice of customer analyst, 客户体验, 体验管理, 服务体验经理]
    task:
      - [finding pain points across service touchpoints, 梳理各服务触点的痛点]
      - [analysing thousands of customer comments, 分析大量客户原声]
      - [calling back customers who gave low scores, 回访打低分的客户]
      - [getting departments to fix a poor experience, 推动各部门改善体验问题]
    problem:
      - [staff begging customers for top ratings, 员工向客户索要好评]
      - [very few customers answering surveys, 满意度问卷回收率过低]
      - [customers repeating themselves in every channel, 客户换个渠道就要重述问题]
    tool:
      - [the Net Promoter Score, 净推荐值]
      - [a service blueprint, 服务蓝图]
      - [mystery shopping, 神秘顾客暗访]
  - code: chatbot-operations-specialist
    title: [Chatbot Operations Specialist, 智能客服运营]
    aliases: [chatbot trainer, knowledge base manager, conversational AI specialist, 机器人训练师, 知识库运营, 智能客服训练师]
    task:
      - [writing answers for a support bot, 编写客服机器人的问答]
      - [reviewing questions the bot could not answer, 分析机器人未识别的问题]
      - [building a self-service refund flow, 搭建自助退款对话流程]
      - [deciding when the bot hands over to agents, 设定机器人转人工的规则]
    problem:
      - [a bot quoting an expired policy, 机器人还在答复过期政策]
      - [customers trapped in a menu loop, 客户在机器人菜单里绕圈]
      - [two knowledge articles contradicting each other, 两条知识内容互相矛盾]
    tool:
      - [the self-service resolution rate, 自助解决率]
      - [a set of sample customer phrasings, 相似问法语料]
      - [a dialogue flow designer, 对话流程编辑器]
  - code: international-customer-support-agent
    title: [International Customer Support Agent, 海外客服]
    aliases: [bilingual customer service, English customer support, 英语客服, 外语客服, 小语种客服, 日语客服]
    task:
      - [writing a support email in a foreign language, 用外语回复客户邮件]
      - [handing cases over across time zones, 跨时区交接未结工单]
      - [explaining an international refund timeline, 解释跨境退款的到账时间]
      - [adapting service tone to local customs, 按当地习惯调整服务语气]
    problem:
      - [a caller whose accent is hard to follow, 客户口音很难听懂]
      - [a translation error that misled a customer, 翻译错误误导了客户]
      - [local consumer rules differing from company policy, 当地消费法规与公司政策不同]
    tool:
      - [Zendesk tickets, Zendesk工单系统]
      - [multilingual reply templates, 多语言回复模板]
      - [real-time translation tools, 实时翻译工具]
  - code: vip-customer-care-specialist
    title: [VIP Customer Care Specialist, VIP客服专员]
    aliases: [premium support agent, member care specialist, retention agent, 会员客服, 客户关怀专员, 客户维系, 专属客服]
    task:
      - [introducing a dedicated service to a top member, 与新晋贵宾客户建立联系]
      - [arranging a personal gesture for a loyal customer, 为忠诚客户安排个性化关怀]
      - [talking with a customer who wants to cancel, 挽留打算退订的客户]
      - [warning key customers of a service change, 提前告知贵宾服务变动]
    problem:
      - [a top spender expecting rules to be waived, 高消费客户要求破例]
      - [a member upset at being downgraded, 会员对等级下调不满]
      - [a customer messaging at all hours, 贵宾客户不分昼夜发消息]
    tool:
      - [a customer preference profile, 客户偏好档案]
      - [a membership benefits guide, 会员权益手册]
      - [a priority service channel, 贵宾绿色通道]
  - code: service-counter-representative
    title: [Service Counter Representative, 营业厅营业员]
    aliases: [service desk clerk, walk-in service agent, 营业员, 营业厅客服, 窗口服务员, 客服中心柜台]
    task:
      - [changing a customer's service plan at the counter, 在柜台为客户变更套餐]
      - [transferring an account to a new holder, 办理账户过户]
      - [explaining a contract before it is signed, 在签字前讲清合约内容]
      - [reconciling the day's counter transactions, 核对当日受理的业务单据]
    problem:
      - [a customer arriving without the required documents, 客户没带齐办理证件]
      - [a charge for a service never ordered, 客户被扣了未订购业务的费用]
      - [a loud dispute in front of waiting customers, 客户在大厅里当众吵闹]
    tool:
      - [a service order entry system, 业务受理系统]
      - [an identity card reader, 身份证读卡器]
      - [a self-service kiosk, 营业厅自助终端]
