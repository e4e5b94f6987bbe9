family: travel-and-events
industry: hospitality
competencies: [professional_knowledge, planning, adaptability, customer_focus, communication]
keyTerms:
  en: [itinerary, schedule, supplier, budget, contingency, booking, venue, confirmation, safety, client, contract, timing, insurance, feedback]
  zh: [行程, 流程, 供应商, 预算, 预案, 预订, 场地, 确认, 安全, 客户, 合同, 时间节点, 保险, 反馈]
questions:
  - competency: professional_knowledge
    en: What separates a well-run trip or event from one that only looks good on paper?
    zh: 真正办得好的行程或活动，和只是方案好看的相比，差别在哪里？
  - competency: professional_knowledge
    en: How do you judge whether a local supplier or partner can be relied on?
    zh: 你怎么判断一家当地供应商或合作方靠不靠谱？
  - competency: professional_knowledge
    en: Which cancellation and liability terms should a client understand in advance?
    zh: 关于取消和责任划分，哪些条款一定要让客户提前明白？
  - competency: planning
    en: What do you reconfirm the day before a trip or event?
    zh: 出发或活动的前一天，你会再确认哪些事项？
  - competency: planning
    en: How do you decide where a schedule needs spare time?
    zh: 你怎么判断日程里哪些地方要留出余量？
  - competency: planning
    en: In peak season you have several groups or clients at once. How do you keep them straight?
    zh: 旺季同时有好几个团或客户，你怎么安排才不会乱？
  - competency: adaptability
    en: A typhoon warning is issued for the day your clients have been waiting for. What do you do?
    zh: 客户期待已久的那一天发布了台风预警，你会怎么做？
  - competency: adaptability
    en: A supplier pulls out with hours to go. How do you recover?
    zh: 只剩几个小时，供应商突然来不了，你怎么补救？
  - competency: adaptability
    en: The number of people changes sharply at the last minute. What do you rework first?
    zh: 人数临时大幅变动，你会先调整什么？
  - competency: customer_focus
    en: A client's wishes cost twice their budget. How do you help them choose?
    zh: 客户想要的效果是预算的两倍，你会怎么帮他取舍？
  - competency: customer_focus
    en: One person in a group uses a wheelchair. How do you make sure they miss nothing?
    zh: 团队里有一位客人使用轮椅，你怎么保证他的体验不打折？
  - competency: customer_focus
    en: A client says that the experience was not what they were promised. How do you respond?
    zh: 客户说实际体验和当初承诺的不一样，你会怎么回应？
  - competency: communication
    en: How do you make sure everyone knows when and where to be?
    zh: 你怎么确保每个人都清楚时间和地点？
  - competency: communication
    en: How do you tell a client about an unavoidable extra cost?
    zh: 出现了无法避免的额外费用，你怎么跟客户说？
  - competency: communication
    en: A partner remembers your verbal agreement differently. How do you sort it out?
    zh: 合作方对口头约定的说法和你不一致，你会怎么沟通？
positions:
  - code: tour-guide
    title: [Tour Guide, 导游]
    aliases: [tourist guide, local guide, 地接导游, 中文导游, 英语导游, 地陪]
    task:
      - [giving a welcome talk on the coach, 在大巴上致欢迎词]
      - [leading a group through a crowded sight, 带团游览拥挤的景点]
      - [telling local history as a story, 把当地历史讲成故事]
      - [checking a tour group into its hotel, 安排旅游团入住]
    problem:
      - [a tourist missing at the meeting point, 集合时有游客走失]
      - [tourists objecting to a shopping stop, 游客抵触购物点]
      - [a group unhappy with its meals, 游客不满意团餐]
    tool:
      - [a wireless tour guide system, 无线讲解器]
      - [a tour itinerary sheet, 旅游行程单]
      - [a guide's flag and headcount list, 导游旗和点名表]
  - code: outbound-tour-leader
    title: [Outbound Tour Leader, 出境领队]
    aliases: [tour manager, tour director, holiday rep, 领队, 国际领队, 海外领队]
    task:
      - [holding a pre-departure briefing, 召开行前说明会]
      - [taking a group through border control, 带团办理出入境手续]
      - [agreeing the programme with a local guide, 与境外地接核对行程]
      - [helping travellers claim tax refunds, 协助团员办理退税]
    problem:
      - [a traveller's passport stolen abroad, 团员护照在境外被盗]
      - [a group missing its connecting flight, 全团错过转机]
      - [a traveller refused entry, 团员被拒绝入境]
    tool:
      - [a group visa manifest, 团队签证名单表]
      - [a consular assistance hotline, 领事保护热线]
      - [a travel insurance assistance service, 旅行保险救援服务]
  - code: travel-consultant
    title: [Travel Consultant, 旅游顾问]
    aliases: [travel agent, travel advisor, tour operator, 旅游销售, 旅行社门市, 旅游定制师]
    task:
      - [matching a traveller to a destination, 为客人推荐目的地]
      - [building a tailor-made itinerary, 定制私人行程]
      - [explaining what a tour price includes, 讲清团费包含的项目]
      - [signing a package travel contract, 签订包价旅游合同]
    problem:
      - [a fare rising after a trip is quoted, 行程报价后机票涨价]
      - [a client taking the itinerary to book alone, 客人拿走方案自己预订]
      - [a tour cancelled for too few bookings, 人数不足无法成团]
    tool:
      - [a tour wholesaler portal, 旅游同业分销平台]
      - [an itinerary builder, 路书制作工具]
      - [official travel advisories, 官方出行安全提示]
  - code: tour-operations-coordinator
    title: [Tour Operations Coordinator, 旅游计调]
    aliases: [tour operator, travel operations, 计调, 旅行社OP, 旅游操作]
    task:
      - [booking coaches and rooms for a tour, 为旅游团订车订房]
      - [costing a group tour, 核算团队旅游成本]
      - [assigning guides to departures, 给各团派导游]
      - [settling accounts after a tour, 办理团后结算]
    problem:
      - [a tour coach breaking down en route, 旅游大巴半路抛锚]
      - [timed entry tickets selling out, 景区预约门票抢不到]
      - [a hotel downgrading a group's rooms, 酒店擅自给团队降房型]
    tool:
      - [a tour departure schedule, 出团计划表]
      - [a ground handler confirmation, 地接确认件]
      - [a travel agency operations system, 旅行社业务系统]
  - code: travel-product-manager
    title: [Travel Product Manager, 旅游产品经理]
    aliases: [tour product developer, itinerary designer, 旅游线路设计, 旅游策划, 线路产品]
    task:
      - [designing a new tour route, 设计新的旅游线路]
      - [scouting a destination, 到目的地踩线]
      - [committing to seats and rooms for a season, 为旺季切位包房]
      - [packaging flights with hotels, 打包机加酒产品]
    problem:
      - [charter seats left unsold, 包机座位卖不完]
      - [a route rated as too rushed, 线路被评价太赶]
      - [a destination suddenly closing to visitors, 目的地突然停止接待]
    tool:
      - [a tour break-even model, 成团盈亏测算表]
      - [destination search trends, 目的地搜索热度数据]
      - [post-trip traveller surveys, 游客回访问卷]
  - code: air-ticketing-agent
    title: [Air Ticketing Agent, 机票票务员]
    aliases: [ticketing officer, corporate travel agent, 票务, 机票出票员, 差旅顾问, 国际票务]
    task:
      - [pricing a multi-city air ticket, 计算多程机票运价]
      - [reissuing a partly used ticket, 换开部分使用的客票]
      - [booking flights within a company travel policy, 按差旅政策订机票]
      - [requesting a group airfare, 申请团队机票]
    problem:
      - [a ticket name not matching the passport, 机票姓名与护照不符]
      - [a reservation lapsing before ticketing, 订座因未及时出票被取消]
      - [an airline debit memo, 收到航司罚单]
    tool:
      - [a global distribution system, GDS订座系统]
      - [airline fare rules, 航司运价规则]
      - [minimum connection time tables, 最短衔接时间表]
  - code: visa-consultant
    title: [Visa Consultant, 签证专员]
    aliases: [visa officer, visa processor, 签证顾问, 签证操作, 送签员]
    task:
      - [reviewing a visa application file, 审核签证申请材料]
      - [filling in an online visa form, 填写在线签证申请表]
      - [preparing a client for a consular interview, 辅导客户准备面签]
      - [scheduling biometric appointments, 预约录指纹时间]
    problem:
      - [a visa refused close to departure, 临近出发被拒签]
      - [a bank statement that looks altered, 客户的银行流水疑似造假]
      - [visa requirements changing without notice, 签证要求突然变更]
    tool:
      - [a consulate document checklist, 领馆材料清单]
      - [a passport custody log, 护照交接登记表]
      - [a visa status tracker, 签证进度查询系统]
  - code: scenic-area-guide
    title: [Scenic Area Guide, 景区讲解员]
    aliases: [site guide, heritage interpreter, 景区导游, 景点讲解, 景区接待]
    task:
      - [writing commentary for a scenic route, 撰写景区讲解词]
      - [shortening a site tour for an official visit, 为公务接待精简讲解路线]
      - [narrating from a sightseeing cart, 在观光车上沿途讲解]
      - [separating legend from history for visitors, 向游客区分传说与史实]
    problem:
      - [a visitor climbing a barrier for photos, 游客翻越护栏拍照]
      - [fog hiding the main view, 大雾遮住核心景观]
      - [several groups crowding one viewpoint, 多个团挤在同一观景点]
    tool:
      - [a waist-worn voice amplifier, 腰挂扩音器]
      - [local gazetteers, 地方志]
      - [a scenic area route map, 景区游览线路图]
  - code: tourist-attraction-manager
    title: [Tourist Attraction Manager, 景区运营经理]
    aliases: [attraction operations manager, resort operations, 景区运营, 文旅运营, 景区经理]
    competencies: [professional_knowledge, planning, adaptability, customer_focus, communication, leadership]
    task:
      - [planning for holiday visitor peaks, 制定黄金周接待方案]
      - [raising spending inside an attraction, 提升景区二次消费]
      - [launching a night-time attraction, 推出夜游项目]
      - [preparing for an attraction rating review, 准备景区等级复核]
    problem:
      - [visitors stranded by a cable car stoppage, 索道停运造成游客滞留]
      - [on-site vendors overcharging tourists, 景区商户宰客]
      - [very few visitors outside the peak season, 景区淡季游客稀少]
    tool:
      - [a timed admission system, 分时预约系统]
      - [a site carrying capacity assessment, 景区最大承载量核定]
      - [a live visitor flow map, 实时游客分布图]
  - code: study-tour-instructor
    title: [Study Tour Instructor, 研学导师]
    aliases: [camp counselor, educational tour leader, 研学老师, 营地导师, 夏令营带队老师]
    task:
      - [designing a hands-on field lesson, 设计研学实践课程]
      - [moving a class of pupils between sites, 组织学生转场]
      - [doing evening room checks at camp, 在营地晚间查寝]
      - [guiding pupils to present their findings, 指导学生汇报研学成果]
    problem:
      - [a homesick camper, 营员想家哭闹]
      - [a pupil left out by the group, 有学生被小组孤立]
      - [parents demanding constant photo updates, 家长不停催要照片]
    tool:
      - [a field study workbook, 研学手册]
      - [a camper information form, 营员信息表]
      - [a school trip risk assessment, 研学安全评估表]
  - code: event-planner
    title: [Event Planner, 活动策划]
    aliases: [event manager, event designer, 活动策划师, 年会策划, 活动经理, 策划]
    task:
      - [turning a brief into an event concept, 把客户需求变成活动创意]
      - [choosing a venue for a gala, 为年会挑选场地]
      - [itemising an event budget, 编制活动费用明细]
      - [pitching an event proposal, 向客户提报活动方案]
    problem:
      - [a client changing the theme a week before, 客户提前一周改主题]
      - [an event permit being held up, 活动报批迟迟不过]
      - [attendance far below expectations, 活动到场人数远低于预期]
    tool:
      - [an event mood board, 活动效果参考图]
      - [a countdown work plan, 活动倒排期表]
      - [a three-dimensional venue mock-up, 场地三维效果图]
  - code: event-coordinator
    title: [Event Coordinator, 活动执行]
    aliases: [event assistant, event producer, 活动执行专员, 现场执行, 活动督导]
    task:
      - [supervising an overnight event build, 盯活动通宵搭建]
      - [running an event rehearsal, 组织活动彩排]
      - [placing ushers and temporary staff, 安排礼仪和兼职岗位]
      - [handing a venue back after teardown, 撤场并交还场地]
    problem:
      - [a backdrop printed with a typo, 背景板印错字]
      - [the big screen going black mid-event, 活动中大屏黑屏]
      - [a guest of honour running late, 重要嘉宾迟到]
    tool:
      - [a minute-by-minute run sheet, 活动执行流程表]
      - [an event materials checklist, 活动物料清单]
      - [crew radio channels, 现场对讲频道]
  - code: wedding-planner
    title: [Wedding Planner, 婚礼策划师]
    aliases: [wedding coordinator, bridal consultant, 婚庆策划, 婚礼统筹, 婚礼督导, 婚礼顾问]
    task:
      - [drawing a wedding theme from a couple's story, 从新人故事提炼婚礼主题]
      - [building a wedding day timeline, 制定婚礼当天时间表]
      - [booking the photographer and other wedding vendors, 敲定婚礼四大金刚]
      - [cueing a wedding ceremony, 督导婚礼仪式]
    problem:
      - [two families disagreeing about the ceremony, 双方家庭对仪式有分歧]
      - [rain on a lawn wedding, 草坪婚礼遇上下雨]
      - [rings missing just before the vows, 仪式前找不到戒指]
    tool:
      - [a couple's planning questionnaire, 新人需求问卷]
      - [wedding decor renderings, 婚礼布置效果图]
      - [a wedding day emergency kit, 婚礼应急包]
  - code: conference-coordinator
    title: [Conference Coordinator, 会务专员]
    aliases: [meeting planner, conference organiser, 会务, 会议服务, 会议接待, 会议策划]
    task:
      - [registering hundreds of delegates, 组织数百名代表签到]
      - [arranging speakers' travel and slides, 对接演讲嘉宾的行程和课件]
      - [seating a platform by protocol, 按礼宾次序排主席台]
      - [scheduling parallel sessions, 编排平行分论坛]
    problem:
      - [a keynote speaker cancelling, 主讲嘉宾临时缺席]
      - [a wrong name card on the platform, 主席台桌签放错]
      - [remote delegates losing the audio, 线上参会者听不到声音]
    tool:
      - [a delegate registration platform, 会议报名系统]
      - [a conference handbook, 会务手册]
      - [interpretation receivers, 同传接收器]
  - code: exhibition-project-manager
    title: [Exhibition Project Manager, 会展项目经理]
    aliases: [trade show manager, exhibition organiser, 展会运营, 会展策划, 招展专员, 展会执行]
    task:
      - [dividing a hall into stands, 划分展馆展位]
      - [signing up exhibitors, 招揽参展商]
      - [inviting trade buyers, 邀约专业观众]
      - [controlling exhibitor move-in, 管理展商进馆布展]
    problem:
      - [a stand failing its safety check, 特装展位安全检查不过]
      - [exhibitors complaining of few visitors, 展商抱怨人流太少]
      - [exhibits stuck at the loading dock, 展品堵在卸货区]
    tool:
      - [an exhibitor manual, 参展商手册]
      - [a venue's technical regulations, 展馆搭建管理规定]
      - [visitor badge scan data, 观众扫码数据]
