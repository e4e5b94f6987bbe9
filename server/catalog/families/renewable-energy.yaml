family: renewable-energy
industry: energy
competencies: [professional_knowledge, problem_solving, planning, learning, attention_to_detail]
keyTerms:
  en: [yield, capacity, grid, inverter, availability, curtailment, storage, weather, safety, commissioning, monitoring, warranty, payback, fault]
  zh: [发电量, 容量, 并网, 变流器, 可利用率, 限电, 储能, 气象, 安全, 调试, 监控, 质保, 收益, 故障]
questions:
  - competency: professional_knowledge
    en: What decides whether a clean energy project pays for itself?
    zh: 一个新能源项目能不能收回投资，取决于哪些因素？
  - competency: professional_knowledge
    en: Which safety risks are particular to the energy technology you work with?
    zh: 你接触的这类新能源技术有哪些特有的安全风险？
  - competency: professional_knowledge
    en: How do grid conditions affect the projects you work on?
    zh: 电网条件怎样影响你参与的项目？
  - competency: problem_solving
    en: A system delivers less than was promised. How do you find out why?
    zh: 系统的实际表现达不到承诺值，你怎么找原因？
  - competency: problem_solving
    en: The manufacturer and the installer blame each other. How do you establish the facts?
    zh: 厂家和安装方互相推责，你怎么弄清事实？
  - competency: problem_solving
    en: Tell me about a problem you solved at a site with little support.
    zh: 讲一个你在缺少支援的现场解决的问题。
  - competency: planning
    en: How do you prepare for a visit to a distant site?
    zh: 去偏远的项目现场之前，你怎么做准备？
  - competency: planning
    en: How do weather and seasons shape your work plan?
    zh: 天气和季节怎样影响你的工作计划？
  - competency: planning
    en: A connection deadline is close and equipment is late. What do you do?
    zh: 投运期限临近，设备却没到，你会怎么办？
  - competency: learning
    en: How do you get to know a new generation of energy equipment?
    zh: 新一代设备推出后，你怎么尽快掌握？
  - competency: learning
    en: Which recent change in clean energy has altered the way you work?
    zh: 新能源行业最近的哪项变化改变了你的做法？
  - competency: learning
    en: What did an energy project that went badly teach you?
    zh: 从一个不顺利的能源项目里，你学到了什么？
  - competency: attention_to_detail
    en: How do you check that energy data is trustworthy before you act on it?
    zh: 依据电量或运行数据做判断之前，你怎么确认它可靠？
  - competency: attention_to_detail
    en: Which small oversights become expensive over a system's lifetime?
    zh: 哪些小疏忽会在系统的整个寿命期里造成大损失？
  - competency: attention_to_detail
    en: What do you record so that a warranty claim will stand later?
    zh: 为了以后质保索赔有依据，你会留下哪些记录？
positions:
  - code: solar-installer
    title: [Solar Installer, 光伏安装工]
    aliases: [solar panel installer, PV installer, 光伏安装, 光伏电工, 太阳能安装工]
    task:
      - [fixing solar rails to a tiled roof, 在瓦屋面上固定光伏导轨]
      - [clamping and aligning solar modules, 压装调平光伏组件]
      - [wiring a solar string, 连接光伏组串]
      - [lifting modules onto a roof, 把组件吊运上屋顶]
    problem:
      - [a roof leak at a solar bracket, 光伏支架固定点漏雨]
      - [a string wired with reversed polarity, 组串正负极接反]
      - [a fragile skylight in the work area, 作业区有易碎采光带]
    tool:
      - [an MC4 crimping tool, MC4压线钳]
      - [a module layout drawing, 组件排布图]
      - [solar earthing clips, 组件接地垫片]
  - code: solar-plant-technician
    title: [Solar Plant Technician, 光伏运维员]
    aliases: [solar O&M technician, PV technician, 光伏运维, 光伏电站值班员, 光伏运维工程师]
    task:
      - [finding underperforming strings, 排查低效组串]
      - [scheduling module cleaning, 安排组件清洗]
      - [replacing a string inverter, 更换组串式逆变器]
      - [servicing a solar tracker, 检修跟踪支架]
    problem:
      - [hot spots on solar modules, 组件出现热斑]
      - [inverter insulation alarms on damp mornings, 潮湿早晨逆变器报绝缘低]
      - [a burnt combiner box, 汇流箱烧毁]
    tool:
      - [an IV curve tracer, IV曲线测试仪]
      - [a solar monitoring portal, 光伏监控平台]
      - [a performance ratio report, 电站系统效率报表]
  - code: solar-design-engineer
    title: [Solar Design Engineer, 光伏设计工程师]
    aliases: [PV system designer, solar engineer, 光伏设计, 光伏工程师, 光伏系统工程师]
    task:
      - [sizing a string for the coldest day, 按极端低温计算组串长度]
      - [choosing tilt and row spacing, 确定阵列倾角和间距]
      - [selecting a DC to AC ratio, 确定容配比]
      - [laying out an array on hilly ground, 排布山地光伏阵列]
    problem:
      - [a roof with too little spare load capacity, 屋顶荷载余量不足]
      - [shading missed in the site survey, 踏勘时漏掉遮挡物]
      - [a module model changed after design, 出图后更换组件型号]
    tool:
      - [PVsyst, PVsyst软件]
      - [a solar irradiance database, 太阳辐照数据库]
      - [a sun path diagram, 太阳轨迹图]
  - code: solar-sales-consultant
    title: [Solar Sales Consultant, 光伏销售顾问]
    aliases: [solar consultant, solar sales rep, 光伏业务员, 户用光伏销售, 光伏销售]
    task:
      - [estimating solar savings from a power bill, 根据电费单测算光伏收益]
      - [qualifying a roof for solar, 初判屋顶能否装光伏]
      - [comparing solar purchase and lease offers, 讲解光伏自购与租赁的区别]
      - [holding a neighbourhood solar meeting, 在村镇举办光伏推介会]
    problem:
      - [a homeowner fearing a hidden solar loan, 农户担心被办光伏贷款]
      - [a rival promising impossible output, 同行夸大发电收益]
      - [a lack of grid capacity after a sale, 签单后台区没有接入容量]
    tool:
      - [a rooftop solar proposal, 屋顶光伏方案书]
      - [satellite roof measurement, 卫星图屋顶测量工具]
      - [a roof lease agreement, 屋顶租赁协议]
  - code: wind-turbine-technician
    title: [Wind Turbine Technician, 风电运维工程师]
    aliases: [wind technician, wind farm technician, 风电运维, 风机检修工, 风电检修]
    task:
      - [servicing a wind turbine gearbox, 定检风机齿轮箱]
      - [locking the rotor to enter the hub, 锁定叶轮进入轮毂]
      - [checking tower bolt torque, 检查塔筒螺栓力矩]
      - [replacing a converter power module, 更换变流器功率模块]
    problem:
      - [a blade that fails to feather, 叶片无法顺桨]
      - [a noisy yaw system, 偏航系统异响]
      - [a colleague injured in the nacelle, 同事在机舱内受伤]
    tool:
      - [a wind turbine fault code log, 风机故障代码记录]
      - [a nacelle rescue descender, 机舱逃生缓降器]
      - [a drivetrain vibration monitor, 传动链振动监测系统]
  - code: wind-turbine-installer
    title: [Wind Turbine Installer, 风机安装工]
    aliases: [wind turbine erector, wind installation technician, 风电安装, 风电吊装工, 海上风电安装]
    task:
      - [mating tower sections, 对接塔筒法兰]
      - [installing a single blade at height, 在高空安装单支叶片]
      - [setting a nacelle on its tower, 把机舱就位到塔顶]
      - [running cables down a tower, 敷设塔筒内电缆]
    problem:
      - [an unfinished tower swaying in the wind, 未装机舱的塔筒发生涡激振动]
      - [blade studs that miss the bearing holes, 叶根螺栓对不上孔]
      - [a lifting weather window closing early, 吊装窗口期提前结束]
    tool:
      - [a hydraulic bolt tensioner, 液压螺栓拉伸器]
      - [a blade lifting yoke, 单叶片吊具]
      - [a turbine erection manual, 风机安装手册]
  - code: wind-blade-repair-technician
    title: [Wind Blade Repair Technician, 风电叶片维修工]
    aliases: [blade technician, rotor blade inspector, 叶片维修, 叶片检修, 叶片巡检员]
    task:
      - [repairing an eroded leading edge, 修复叶片前缘腐蚀]
      - [grinding a scarf in blade laminate, 打磨叶片铺层错台]
      - [inspecting inside a blade, 进入叶片内腔检查]
      - [testing a blade's lightning conductor, 测试叶片防雷导通]
    problem:
      - [a blade tip split by lightning, 叶尖被雷击开裂]
      - [repair resin too cold to cure, 低温下修补树脂不固化]
      - [blade damage deeper than reported, 叶片损伤比报告的更深]
    tool:
      - [a curing blanket, 固化加热毯]
      - [a blade access platform, 叶片检修吊篮]
      - [a blade damage category guide, 叶片损伤分级标准]
  - code: wind-resource-engineer
    title: [Wind Resource Engineer, 风资源工程师]
    aliases: [wind analyst, energy yield analyst, 风资源评估, 风资源分析师, 风电设计工程师]
    task:
      - [siting a wind measurement mast, 选定测风塔位置]
      - [correcting wind data to the long term, 对测风数据做长期订正]
      - [micrositing wind turbines, 开展风机微观选址]
      - [quantifying wind yield uncertainty, 评估风电发电量不确定性]
    problem:
      - [months of iced anemometer data, 测风数据因结冰缺失数月]
      - [turbulence above the turbine's class, 湍流强度超过机型等级]
      - [wakes from a neighbouring wind farm, 相邻风场带来尾流损失]
    tool:
      - [WAsP flow modelling, WAsP软件]
      - [a wind lidar, 测风激光雷达]
      - [a wind rose, 风玫瑰图]
  - code: energy-storage-engineer
    title: [Energy Storage Engineer, 储能系统工程师]
    aliases: [BESS engineer, battery storage engineer, 储能工程师, 储能设计, 储能解决方案工程师]
    task:
      - [sizing storage from a load profile, 按负荷曲线配置储能容量]
      - [designing a charge and discharge strategy, 制定储能充放电策略]
      - [selecting a power conversion system, 选型储能变流器]
      - [designing fire protection for a battery container, 设计储能舱消防方案]
    problem:
      - [round-trip efficiency below the guarantee, 储能系统效率低于保证值]
      - [circulating current between battery racks, 电池簇之间出现环流]
      - [a tariff change eroding storage revenue, 峰谷价差缩小影响收益]
    tool:
      - [a storage energy management system, 储能能量管理系统]
      - [a storage degradation model, 储能容量衰减模型]
      - [a levelised cost of storage model, 储能度电成本模型]
  - code: energy-storage-technician
    title: [Energy Storage Technician, 储能运维员]
    aliases: [BESS technician, storage site operator, 储能运维, 储能电站值班员, 储能售后工程师]
    task:
      - [replacing a pack in a storage rack, 更换储能簇内电池包]
      - [running a storage capacity test, 做储能电站容量标定]
      - [topping up a liquid cooling loop, 给储能液冷系统补液]
      - [inspecting a battery container, 巡检储能电池舱]
    problem:
      - [a gas alarm in a battery container, 电池舱可燃气体报警]
      - [one weak cell limiting a whole rack, 单体落后拖累整簇放电]
      - [a storage site ignoring dispatch commands, 储能站不响应调度指令]
    tool:
      - [a rack-level battery monitor, 电池簇监控界面]
      - [a portable cell balancer, 便携式均衡仪]
      - [a battery rack isolator, 电池簇隔离开关]
  - code: ev-charger-technician
    title: [EV Charger Technician, 充电桩运维员]
    aliases: [EV charger installer, charging station technician, 充电桩安装, 充电桩维修, 充电桩工程师]
    task:
      - [surveying a parking space for a charger, 勘测车位充电桩安装条件]
      - [commissioning a DC fast charger, 调试直流快充桩]
      - [replacing a charger's power module, 更换充电模块]
      - [inspecting charging cables and plugs, 巡检充电枪和枪线]
    problem:
      - [a charger that rejects one car model, 某款车型无法启动充电]
      - [a charging plug stuck in a car, 充电枪拔不出来]
      - [a charging site going offline, 充电站整站离线]
    tool:
      - [an EV simulator tester, 车辆模拟测试仪]
      - [a charging handshake log, 充电握手报文]
      - [a charger operations platform, 充电桩运营平台]
  - code: renewable-project-developer
    title: [Renewable Project Developer, 新能源项目开发经理]
    aliases: [renewable development manager, solar developer, 新能源开发, 风电开发经理, 光伏开发经理]
    task:
      - [screening land for a wind or solar farm, 排查风光项目用地]
      - [securing a grid connection offer, 争取电网接入批复]
      - [negotiating with local government on a project, 与地方政府洽谈开发协议]
      - [modelling a renewable project's return, 测算新能源项目收益率]
    problem:
      - [a site overlapping a protected habitat, 场址涉及生态红线]
      - [landholders refusing a lease, 村民不同意土地流转]
      - [a development quota about to expire, 建设指标即将过期]
    tool:
      - [a power purchase agreement, 购售电协议]
      - [a land constraints map, 用地限制因素图]
      - [a renewable feasibility study, 新能源项目可研报告]
  - code: renewable-plant-manager
    title: [Renewable Plant Manager, 新能源场站站长]
    aliases: [wind farm manager, solar site manager, 风电场场长, 光伏电站站长, 新能源站长]
    competencies: [professional_knowledge, problem_solving, planning, learning, attention_to_detail, leadership]
    task:
      - [analysing a site's lost generation, 分析场站损失电量]
      - [scheduling major work for the low season, 把大修安排在低发电季]
      - [inspecting equipment before warranty ends, 组织设备出质保验收]
      - [rostering a remote site's crew, 安排偏远场站人员轮班]
    problem:
      - [heavy curtailment in the best months, 大发季节严重限电]
      - [grid penalties for forecast errors, 功率预测不准被考核]
      - [a collector circuit out for days, 集电线路停运多日]
    tool:
      - [a renewable power forecasting system, 功率预测系统]
      - [a site availability report, 场站可利用率报表]
      - [a critical spares plan for a site, 场站关键备件清单]
  - code: hydrogen-plant-operator
    title: [Hydrogen Plant Operator, 氢能运行操作员]
    aliases: [electrolyser operator, hydrogen technician, 制氢操作工, 加氢站操作员, 氢能工程师]
    task:
      - [starting an electrolyser, 启动电解槽]
      - [purging a hydrogen system with nitrogen, 用氮气置换氢系统]
      - [filling a hydrogen vehicle, 给氢能车辆加氢]
      - [running electrolysis on fluctuating power, 随风光波动调节制氢负荷]
    problem:
      - [rising hydrogen in the oxygen stream, 氧中氢含量升高]
      - [a leak at a high-pressure hydrogen fitting, 高压氢气接头泄漏]
      - [uneven levels in the gas separators, 氢氧分离器液位差过大]
    tool:
      - [a diaphragm hydrogen compressor, 隔膜式氢气压缩机]
      - [a hydrogen flame detector, 氢火焰探测器]
      - [a hydrogen dew point analyser, 氢气露点仪]
  - code: energy-manager
    title: [Energy Manager, 能源管理师]
    aliases: [energy auditor, energy efficiency engineer, 节能工程师, 能源管理工程师, 综合能源工程师]
    task:
      - [auditing a factory's energy use, 开展工厂能源审计]
      - [setting an energy baseline, 建立能耗基准]
      - [assessing waste heat recovery, 评估余热回收潜力]
      - [verifying a retrofit's savings, 核定节能改造的节能量]
    problem:
      - [high consumption when production is stopped, 停产时段能耗居高不下]
      - [submeters that do not add up, 分表与总表对不上]
      - [a client disputing shared savings, 用能单位不认可节能收益]
    tool:
      - [a portable power logger, 便携式电能记录仪]
      - [ISO 50001, ISO 50001能源管理体系]
      - [an energy flow Sankey diagram, 能流图]
