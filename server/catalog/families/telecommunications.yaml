family: telecommunications
industry: internet
competencies: [professional_knowledge, problem_solving, attention_to_detail, customer_focus, teamwork]
keyTerms:
  en: [signal, coverage, bandwidth, alarm, link, loss, interference, cutover, redundancy, protocol, acceptance, capacity, safety, test]
  zh: [信号, 覆盖, 带宽, 告警, 链路, 损耗, 干扰, 割接, 冗余, 协议, 验收, 容量, 安全, 测试]
questions:
  - competency: professional_knowledge
    en: Describe how a call or data session travels through a network and where your work fits.
    zh: 请讲讲一次通话或上网要经过网络的哪些环节，你的工作在哪一环？
  - competency: professional_knowledge
    en: What limits the speed and quality of a communication link?
    zh: 哪些因素会限制一条通信链路的速率和质量？
  - competency: professional_knowledge
    en: How is a network protected against a single point of failure?
    zh: 通信网络是怎样防范单点故障的？
  - competency: problem_solving
    en: How do you isolate a fault section by section?
    zh: 你是怎么逐段定位通信故障的？
  - competency: problem_solving
    en: All readings look normal but users still report poor service. What do you do?
    zh: 各项指标都正常，用户却仍反映体验差，你会怎么办？
  - competency: problem_solving
    en: Tell me about the most stubborn intermittent problem you have traced.
    zh: 请讲讲你查过的最顽固的一次间歇性问题。
  - competency: attention_to_detail
    en: What do you confirm before any work that could affect live service?
    zh: 开展可能影响现网业务的工作之前，你会确认什么？
  - competency: attention_to_detail
    en: The records do not match what is actually installed. How do you proceed?
    zh: 资料记录和实际安装情况不符，你会怎么处理？
  - competency: attention_to_detail
    en: Which safety rules matter most around telecom equipment, and why?
    zh: 在通信设备周围作业，哪些安全规定最重要？为什么？
  - competency: customer_focus
    en: How do you explain a network limitation to a customer with no technical background?
    zh: 你怎么向不懂技术的客户解释网络的局限？
  - competency: customer_focus
    en: A customer cannot accept any interruption, but the work requires one. What do you do?
    zh: 客户不接受任何中断，而工作又必须中断业务，你会怎么办？
  - competency: customer_focus
    en: How do you confirm that the customer's problem is really solved?
    zh: 你怎么确认客户的问题真的解决了？
  - competency: teamwork
    en: How do field staff and office engineers work well together on a fault?
    zh: 处理故障时，现场人员和后台工程师怎样才能配合好？
  - competency: teamwork
    en: Another vendor insists that their equipment is not at fault. How do you move things forward?
    zh: 另一家厂商坚称不是他们设备的问题，你怎么推动解决？
  - competency: teamwork
    en: Tell me about an urgent job where you depended on several other teams.
    zh: 请讲一次需要多个团队配合的紧急任务，你做了什么？
positions:
  - code: telecommunications-engineer
    title: [Telecommunications Engineer, 通信工程师]
    aliases: [telecom engineer, communications engineer, 通信技术工程师, 通讯工程师, 通信调测]
    task:
      - [commissioning newly installed telecom equipment, 开通调测新装通信设备]
      - [preparing a night-time network cutover, 准备夜间网络割接]
      - [upgrading software on live network elements, 升级现网网元软件]
      - [testing interconnection between vendors, 测试异厂商设备互通]
    problem:
      - [services failing to return after a cutover, 割接后业务没有恢复]
      - [a site losing clock synchronisation, 站点时钟同步丢失]
      - [a spare board with the wrong version, 备用单板版本不匹配]
    tool:
      - [an element management system, 网元管理系统]
      - [a cutover method of procedure, 割接操作方案]
      - [a bit error rate tester, 误码仪]
  - code: broadband-installer
    title: [Broadband Installer, 宽带装维员]
    aliases: [broadband technician, cable installer, internet installer, cable guy, cable technician, 宽带安装, 装维工程师, 智家工程师]
    task:
      - [running a fibre drop into a home, 布放入户皮线光缆]
      - [activating a customer's optical modem, 开通注册用户的光猫]
      - [setting up whole-home Wi-Fi, 调试全屋无线组网]
      - [scheduling a day of home installations, 安排一天的上门装机]
    problem:
      - [a red loss-of-signal light on a modem, 光猫亮红灯无法上网]
      - [a blocked conduit inside a flat, 用户家的暗管堵塞]
      - [home speeds far below the plan, 家中网速远低于套餐]
    tool:
      - [a handheld optical power meter, 手持光功率计]
      - [a field-assembled fibre connector, 光纤冷接子]
      - [an installation work order app, 装维工单软件]
  - code: fiber-optic-technician
    title: [Fiber Optic Technician, 光缆线务员]
    aliases: [fiber splicer, telecom lineman, cable technician, 光纤熔接, 线务员, 光缆维护]
    task:
      - [splicing a high-count optical cable, 熔接大芯数光缆]
      - [pulling optical cable through ducts, 敷设管道光缆]
      - [sealing a fibre splice closure, 封装光缆接头盒]
      - [patrolling a buried cable route, 巡查直埋光缆线路]
    problem:
      - [a trunk cable cut by an excavator, 干线光缆被挖断]
      - [high loss at a fresh splice, 新熔接点损耗过大]
      - [fibres spliced in the wrong order, 纤芯顺序接错]
    tool:
      - [a fusion splicer, 光纤熔接机]
      - [an OTDR trace, OTDR测试曲线]
      - [a visual fault locator, 红光笔]
  - code: cell-site-technician
    title: [Cell Site Technician, 基站维护员]
    aliases: [tower technician, base station technician, 基站代维, 铁塔维护, 基站安装, 塔工]
    task:
      - [mounting antennas on a tower, 在铁塔上安装天线]
      - [weatherproofing feeder connectors, 给馈线接头做防水]
      - [inspecting a base station cabinet, 巡检基站机柜]
      - [replacing a remote radio unit, 更换射频拉远单元]
    problem:
      - [a standing wave alarm on one sector, 某个扇区出现驻波告警]
      - [several sites down after a storm, 暴风雨后多个基站退服]
      - [a landlord refusing access to a site, 业主阻拦进站维护]
    tool:
      - [a cable and antenna analyser, 天馈线测试仪]
      - [a tower fall-arrest system, 登塔防坠装置]
      - [an antenna alignment tool, 天线姿态测量仪]
  - code: radio-network-optimization-engineer
    title: [Radio Network Optimization Engineer, 无线网络优化工程师]
    aliases: [RF optimization engineer, drive test engineer, 网优, 网优工程师, 5G优化, 路测工程师]
    task:
      - [analysing a drive test log, 分析路测数据]
      - [tuning handover parameters between cells, 调整小区切换参数]
      - [adjusting antenna tilt for weak coverage, 调整天线下倾角改善弱覆盖]
      - [preparing mobile capacity for a concert, 为演唱会做无线容量保障]
    problem:
      - [a high call drop rate in one cell, 某个小区掉话率偏高]
      - [uplink interference from an unknown source, 出现来源不明的上行干扰]
      - [a cell overshooting its intended area, 小区出现越区覆盖]
    tool:
      - [RSRP and SINR measurements, RSRP与SINR指标]
      - [a neighbour cell list, 邻区关系表]
      - [handset measurement reports, 终端MR测量报告]
  - code: core-network-engineer
    title: [Core Network Engineer, 核心网工程师]
    aliases: [mobile core engineer, 5GC engineer, IMS engineer, 核心网, 核心网运维]
    task:
      - [tracing a failed registration through signalling, 用信令追踪注册失败]
      - [configuring subscriber policy and charging, 配置用户策略与计费规则]
      - [deploying a user plane at the edge, 在边缘部署用户面网元]
      - [rehearsing a core network failover, 演练核心网容灾倒换]
    problem:
      - [a signalling storm after an outage, 故障恢复后出现信令风暴]
      - [one-way audio on VoLTE calls, VoLTE通话出现单通]
      - [roaming users unable to get data, 漫游用户无法上网]
    tool:
      - [a signalling analysis platform, 信令分析平台]
      - [5G network slicing, 5G网络切片]
      - [a subscriber data management system, 用户签约数据管理系统]
  - code: optical-transmission-engineer
    title: [Optical Transmission Engineer, 光传输工程师]
    aliases: [transmission engineer, DWDM engineer, OTN engineer, 传输工程师, 传输网维护, 波分工程师]
    task:
      - [adding a wavelength to a live system, 在现网波分系统上扩波]
      - [balancing optical power across spans, 调平各跨段的光功率]
      - [configuring ring protection, 配置传输环网保护]
      - [provisioning an end-to-end transport circuit, 开通端到端传输电路]
    problem:
      - [rising bit errors on a long-haul link, 长途链路误码持续上升]
      - [protection switching failing to trigger, 保护倒换没有生效]
      - [working and backup paths sharing one cable, 主备路由走了同一条光缆]
    tool:
      - [an optical spectrum analyser, 光谱分析仪]
      - [OTN overhead alarms, OTN告警分析工具]
      - [erbium-doped fibre amplifiers, 掺铒光纤放大器]
  - code: telecom-design-engineer
    title: [Telecom Design Engineer, 通信设计工程师]
    aliases: [network planning engineer, OSP designer, 通信设计, 通信勘察设计, 无线规划]
    task:
      - [surveying a candidate base station site, 勘察基站候选站址]
      - [designing fibre access for a housing estate, 设计小区光纤接入方案]
      - [estimating the cost of a telecom build, 编制通信工程概预算]
      - [briefing contractors on a network design, 向施工方做通信设计交底]
    problem:
      - [a planned route with no spare duct, 规划路由没有空余管孔]
      - [a rooftop too weak for the equipment, 楼顶承重不满足设备要求]
      - [residents opposing a planned mast, 居民反对规划中的基站]
    tool:
      - [coverage prediction software, 覆盖仿真软件]
      - [telecom construction drawings, 通信施工图]
      - [telecom cost quotas, 通信工程预算定额]
  - code: telecom-project-manager
    title: [Telecom Project Manager, 通信工程项目经理]
    aliases: [network rollout manager, telecom site supervisor, 通信项目经理, 通信督导, 通信监理]
    competencies: [professional_knowledge, problem_solving, attention_to_detail, customer_focus, teamwork, leadership]
    task:
      - [scheduling the rollout of a hundred sites, 排定上百个站点的建设进度]
      - [supervising telecom installation crews, 管理通信施工队]
      - [obtaining permits for a cable route, 办理光缆路由的施工许可]
      - [passing an operator's final acceptance, 通过运营商的工程终验]
    problem:
      - [site acquisition holding up the rollout, 站址谈不下来拖累进度]
      - [a crew climbing without valid permits, 施工队无证登高作业]
      - [issued materials not matching installed quantities, 领用物资与完工量对不上]
    tool:
      - [a site rollout tracker, 站点建设进度表]
      - [telecom installation workmanship standards, 通信设备安装工艺规范]
      - [as-built network records, 通信工程竣工资料]
  - code: satellite-communications-engineer
    title: [Satellite Communications Engineer, 卫星通信工程师]
    aliases: [satcom engineer, VSAT technician, earth station engineer, 卫星通信, 地面站工程师]
    task:
      - [calculating a satellite link budget, 计算卫星链路预算]
      - [pointing a dish at a satellite, 调整天线对星]
      - [allocating transponder bandwidth, 分配转发器带宽]
      - [setting up a portable emergency terminal, 架设应急卫星便携站]
    problem:
      - [rain fade interrupting a link, 雨衰导致链路中断]
      - [interference with an adjacent satellite, 上行信号干扰邻星]
      - [a shipborne antenna losing lock, 船载天线跟踪失锁]
    tool:
      - [a satellite modem, 卫星调制解调器]
      - [a block upconverter, 上变频功放]
      - [a beacon receiver, 信标接收机]
  - code: wireless-protocol-engineer
    title: [Wireless Protocol Engineer, 通信协议工程师]
    aliases: [protocol stack engineer, modem engineer, baseband algorithm engineer, 协议栈开发, 通信算法工程师, 物理层工程师]
    task:
      - [implementing a radio resource scheduler, 实现无线资源调度算法]
      - [simulating channel estimation performance, 仿真信道估计性能]
      - [converting a baseband algorithm to fixed point, 把基带算法定点化]
      - [running protocol conformance tests, 执行协议一致性测试]
    problem:
      - [repeated random access failures, 终端随机接入反复失败]
      - [air throughput far below the theoretical peak, 空口速率远低于理论峰值]
      - [processing that overruns the slot deadline, 基带处理超出时隙时限]
    tool:
      - [3GPP specifications, 3GPP协议规范]
      - [a MATLAB link-level simulator, MATLAB链路级仿真]
      - [modem diagnostic logs, 终端Modem日志]
  - code: unified-communications-engineer
    title: [Unified Communications Engineer, 融合通信工程师]
    aliases: [VoIP engineer, PBX technician, voice engineer, VoIP工程师, 语音工程师, 视频会议工程师]
    task:
      - [designing a company dial plan, 规划企业电话拨号方案]
      - [connecting a SIP trunk to a carrier, 对接运营商SIP中继]
      - [configuring call queues and voice menus, 配置呼叫队列与语音导航]
      - [supporting a multi-site video conference, 保障多会场视频会议]
    problem:
      - [choppy audio on office calls, 办公电话声音断断续续]
      - [calls dropping after thirty seconds, 通话三十秒后自动挂断]
      - [fraudulent international calls on the phone system, 电话系统被盗打国际长途]
    tool:
      - [a session border controller, 会话边界控制器]
      - [the FreeSWITCH platform, FreeSWITCH软交换]
      - [call detail records, 通话详单]
  - code: in-building-wireless-engineer
    title: [In-Building Wireless Engineer, 室内分布工程师]
    aliases: [DAS engineer, indoor coverage engineer, 室分工程师, 室分设计, 室分施工]
    task:
      - [placing antennas across a shopping mall, 布置商场的室分天线]
      - [covering lifts and underground car parks, 解决电梯与地库的信号覆盖]
      - [combining several operators on one system, 实现多运营商信号合路]
      - [walk-testing a finished building, 对完工楼宇做步行测试]
    problem:
      - [indoor signal leaking into the street, 室分信号外泄到街道]
      - [passive intermodulation from a bad connector, 劣质接头产生无源互调]
      - [a refit damaging ceiling antennas, 装修破坏了吊顶天线]
    tool:
      - [couplers and power splitters, 耦合器与功分器]
      - [an indoor distribution schematic, 室分系统原理图]
      - [digital indoor small cells, 数字化室分皮基站]
  - code: telecom-power-technician
    title: [Telecom Power Technician, 通信电源工程师]
    aliases: [telecom power engineer, DC power technician, 通信动力维护, 动力工程师, 通信电源维护]
    task:
      - [discharge-testing a site battery string, 给站点蓄电池做放电试验]
      - [sizing DC power for added equipment, 核算新增设备的直流负荷]
      - [connecting a mobile generator to a site, 给停电站点接油机发电]
      - [checking a site's lightning protection, 检测通信局站的防雷接地]
    problem:
      - [batteries failing minutes into an outage, 停电几分钟电池就耗尽]
      - [rectifier modules sharing load unevenly, 整流模块负载不均]
      - [a transfer switch failing to change over, 市电与油机切换失败]
    tool:
      - [a 48-volt rectifier system, 48伏开关电源系统]
      - [a battery conductance tester, 蓄电池电导测试仪]
      - [low-voltage disconnect settings, 二次下电参数]
  - code: enterprise-network-services-engineer
    title: [Enterprise Network Services Engineer, 政企专线工程师]
    aliases: [leased line engineer, service delivery engineer, 政企支撑, 集客维护, 专线装维]
    task:
      - [checking resources for a new leased line, 核查新装专线的资源]
      - [handing a circuit over to a business customer, 向政企客户交付专线]
      - [relocating a customer's circuit without downtime, 不中断业务迁移客户专线]
      - [reporting circuit availability to a customer, 向客户汇报专线运行质量]
    problem:
      - [a bank branch losing its leased line, 银行网点专线中断]
      - [a dispute over which side is at fault, 故障责任界面存在争议]
      - [a circuit missing its promised delivery date, 专线无法按承诺日期开通]
    tool:
      - [an RFC 2544 throughput test, RFC 2544性能测试]
      - [an SD-WAN controller, SD-WAN控制器]
      - [a circuit routing record, 专线电路路由档案]
