family: property-management
industry: real_estate
competencies: [professional_knowledge, customer_focus, problem_solving, communication, attention_to_detail]
keyTerms:
  en: [resident, tenant, inspection, repair, complaint, fee, contractor, emergency, record, maintenance, response, safety, notice, follow-up]
  zh: [业主, 租户, 巡查, 报修, 投诉, 物业费, 外包, 应急, 台账, 维保, 响应, 安全, 公区, 回访]
questions:
  - competency: professional_knowledge
    en: How do you tell whether an issue is the occupant's responsibility or management's?
    zh: 你怎么区分一个问题该由住户负责还是物业负责？
  - competency: professional_knowledge
    en: What is your role when a fire alarm sounds in the property?
    zh: 物业项目里火警响起时，你的职责是什么？
  - competency: professional_knowledge
    en: What does a well-run property look like from your position?
    zh: 从你的岗位看，管得好的物业是什么样的？
  - competency: customer_focus
    en: An occupant is angry about something reported three times already. What do you do?
    zh: 住户因为一件反映了三次的事发火，你会怎么做？
  - competency: customer_focus
    en: How do you respond to a request that falls outside the property service?
    zh: 住户提出物业服务范围以外的要求，你怎么回应？
  - competency: customer_focus
    en: How do you keep your work from disturbing the people in the building?
    zh: 你怎么减少自己的工作对楼里人的打扰？
  - competency: problem_solving
    en: A severe storm is due tonight. How do you prepare your part of the property?
    zh: 今晚有暴雨大风，你负责的部分要做哪些准备？
  - competency: problem_solving
    en: Several urgent calls come in while you are alone on duty. How do you handle them?
    zh: 独自值班时同时来了几件急事，你怎么处理？
  - competency: problem_solving
    en: Tell me about a recurring problem in a property that you solved for good.
    zh: 讲一个在物业项目里反复出现、最后被你彻底解决的问题。
  - competency: communication
    en: How do you explain a service interruption to occupants?
    zh: 服务要临时中断，你怎么向住户解释？
  - competency: communication
    en: How do you persuade someone to follow a building rule that they dislike?
    zh: 有人不愿遵守物业管理规定，你怎么劝说？
  - competency: communication
    en: How do you pass an issue to another property team so that it gets done?
    zh: 问题要转给物业其他部门时，你怎么交代才能落实？
  - competency: attention_to_detail
    en: What do you notice on your rounds that others walk past?
    zh: 巡查时，你会留意哪些别人容易忽略的地方？
  - competency: attention_to_detail
    en: What goes into your duty log, and why?
    zh: 你的值班或工作记录里会写什么？为什么？
  - competency: attention_to_detail
    en: How do you look after keys, access cards and occupants' details?
    zh: 你怎么保管钥匙、门禁卡和住户信息？
positions:
  - code: property-manager
    title: [Property Manager, 物业经理]
    aliases: [estate manager, community association manager, building manager, block manager, HOA manager, 物业项目经理, 物业主管, 小区经理]
    competencies: [professional_knowledge, customer_focus, problem_solving, communication, attention_to_detail, leadership]
    task:
      - [budgeting a residential estate's year, 编制小区年度物业预算]
      - [reporting to an owners' committee, 向业委会汇报工作]
      - [taking over an estate from a developer, 承接查验新小区]
      - [applying to use the major repair fund, 申请动用维修资金]
    problem:
      - [owners refusing service fees together, 业主集体拒交物业费]
      - [objects thrown from upper floors, 小区发生高空抛物]
      - [a vote to replace the management company, 业主发起更换物业]
    tool:
      - [a property service contract, 物业服务合同]
      - [a resident satisfaction survey, 业主满意度调查]
      - [a common-area income statement, 公共收益公示表]
  - code: residential-property-steward
    title: [Residential Property Steward, 物业管家]
    aliases: [resident services coordinator, property assistant, 物业客服, 楼栋管家, 物业管理员]
    task:
      - [welcoming an owner at key handover, 为业主办理收房入住]
      - [following up a resident's repair request, 跟进业主报修]
      - [reminding owners of unpaid service fees, 上门催缴物业费]
      - [walking a residential block's corridors, 巡查楼栋公共区域]
    problem:
      - [neighbours feuding over noise, 邻里因噪声起纠纷]
      - [an upstairs owner refusing leak access, 楼上业主不配合查漏]
      - [e-bikes charging in a stairwell, 电动车在楼道充电]
    tool:
      - [a residents' chat group, 业主微信群]
      - [a household information register, 一户一档]
      - [a property work order app, 物业工单系统]
  - code: building-maintenance-technician
    title: [Building Maintenance Technician, 物业维修工]
    aliases: [handyman, maintenance worker, caretaker, maintenance man, maintenance assistant, multi trade, facilities technician, apartment maintenance, odd jobs, general maintenance, 物业工程, 综合维修工, 物业水电工, 万能工, 维修工, 物业电工]
    task:
      - [making a repair inside an occupied flat, 入户维修]
      - [repairing corridor lighting, 检修楼道照明]
      - [adjusting a fire door closer, 调整防火门闭门器]
      - [servicing a basement sump pump, 保养地库排污泵]
    problem:
      - [a riser bursting at midnight, 半夜楼内立管爆裂]
      - [one flat losing power, 单户突然停电]
      - [a ceiling stain with no clear source, 天花板水渍找不到来源]
    tool:
      - [a building's valve location chart, 楼栋阀门位置图]
      - [a maintenance call-out tool bag, 入户维修工具包]
      - [a chargeable repairs price list, 有偿维修价目表]
  - code: facilities-manager
    title: [Facilities Manager, 设施经理]
    aliases: [facility manager, FM, workplace manager, IFM经理, 设施管理, 物业设施主管]
    competencies: [professional_knowledge, customer_focus, problem_solving, communication, attention_to_detail, leadership]
    task:
      - [tendering workplace service contracts, 招标办公场所外包服务]
      - [planning building asset replacements, 制定楼宇设施更新计划]
      - [reducing an office's utility bills, 降低办公楼水电能耗]
      - [managing an annual building power shutdown, 组织大楼年度停电检修]
    problem:
      - [staff complaining of hot and cold zones, 办公区冷热不均投诉多]
      - [a service vendor missing response times, 设施供应商响应屡次超时]
      - [a flood closing an office floor, 办公楼层因跑水停用]
    tool:
      - [a computer-aided facilities system, 设施管理系统]
      - [a facilities service level agreement, 设施服务水平协议]
      - [a facility condition assessment, 设施状况评估表]
  - code: chief-building-engineer
    title: [Chief Building Engineer, 物业工程主管]
    aliases: [building engineer, property engineering manager, 物业工程经理, 工程部主管, 物业工程师]
    competencies: [professional_knowledge, customer_focus, problem_solving, communication, attention_to_detail, leadership]
    task:
      - [scheduling a building's preventive maintenance, 编排楼宇设备保养计划]
      - [supervising the lift maintenance contractor, 监管电梯维保单位]
      - [testing a standby generator under load, 带载测试备用发电机]
      - [pursuing a developer over warranty defects, 追踪开发商质保整改]
    problem:
      - [a whole block losing water supply, 整栋楼突然停水]
      - [a fire main that will not hold pressure, 消防管网稳不住压]
      - [ageing plant with no replacement budget, 设备老化却没有更新预算]
    tool:
      - [a building equipment register, 楼宇设备台账]
      - [a plant room inspection standard, 设备房巡检标准]
      - [a building's as-built services drawings, 楼宇机电竣工图]
  - code: apartment-manager
    title: [Apartment Manager, 公寓运营管家]
    aliases: [rental community manager, apartment leasing manager, 公寓管家, 长租公寓店长, 公寓运营]
    task:
      - [turning over a vacated apartment, 整备退租房间]
      - [securing apartment lease renewals, 促成租客续租]
      - [running events for apartment tenants, 组织公寓社群活动]
      - [settling a move-out deposit, 结算退租押金]
    problem:
      - [a tenant vanishing with rent unpaid, 租客欠租后失联]
      - [flatmates arguing over utility bills, 合租室友因水电费争执]
      - [occupancy falling in the off season, 淡季出租率下滑]
    tool:
      - [an apartment smart lock platform, 公寓智能门锁后台]
      - [a room status board for rentals, 公寓房态表]
      - [a rent arrears report, 租金逾期报表]
  - code: building-concierge
    title: [Building Concierge, 楼宇礼宾员]
    aliases: [residential concierge, lobby attendant, 物业礼宾, 物业前台, 写字楼礼宾]
    task:
      - [registering visitors in a tower lobby, 登记大堂访客]
      - [holding parcels for residents, 代收保管住户物品]
      - [booking the goods lift for a move, 为搬家预约货梯]
      - [managing the morning lift queue, 疏导早高峰候梯人流]
    problem:
      - [a stranger asking for a resident's unit number, 陌生人打听住户房号]
      - [a resident locked out late at night, 住户深夜被锁门外]
      - [delivery riders crowding the lobby, 外卖员聚集堵住大堂]
    tool:
      - [a lobby visitor pass system, 大堂访客通行系统]
      - [a goods release permit, 物品放行条]
      - [a concierge handover book, 礼宾交接本]
  - code: parking-attendant
    title: [Parking Attendant, 停车场管理员]
    aliases: [car park attendant, valet, traffic warden, 车场管理员, 停车收费员, 车管员]
    task:
      - [directing cars at peak hours, 在高峰期引导车辆停放]
      - [registering a monthly parking permit, 办理月租车登记]
      - [patrolling an underground car park, 巡查地下车库]
      - [reconciling a shift's parking fees, 核对当班停车费]
    problem:
      - [a driver blocking the exit over a fee, 车主拒缴费堵住出口]
      - [a private space taken by another car, 私家车位被占]
      - [a car scratched while parked, 车辆停放期间被剐蹭]
    tool:
      - [a licence plate recognition barrier, 车牌识别道闸]
      - [a handheld parking payment terminal, 停车手持收费机]
      - [a manual barrier release log, 手动抬杆记录]
  - code: property-billing-clerk
    title: [Property Billing Clerk, 物业收费员]
    aliases: [service charge administrator, property accounts clerk, 物业收费, 物业收银, 物业费催收员]
    task:
      - [issuing quarterly service charge bills, 生成季度物业费账单]
      - [apportioning common-area electricity, 分摊公区电费]
      - [refunding a renovation deposit, 办理装修押金退还]
      - [matching transfers to flats, 把到账款核销到户]
    problem:
      - [an owner disputing the billed floor area, 业主质疑计费面积]
      - [arrears left by a previous owner, 原业主遗留欠费]
      - [a payment posted to the wrong flat, 费用录到别的房号]
    tool:
      - [a property billing system, 物业收费系统]
      - [a service charge collection report, 物业费收缴率报表]
      - [a prepaid utility top-up terminal, 预付费水电充值终端]
  - code: property-cleaning-supervisor
    title: [Property Cleaning Supervisor, 物业环境主管]
    aliases: [janitorial supervisor, custodial supervisor, 保洁主管, 保洁领班, 环境管理员]
    competencies: [professional_knowledge, customer_focus, problem_solving, communication, attention_to_detail, leadership]
    task:
      - [dividing an estate into cleaning zones, 划分小区保洁责任区]
      - [inspecting a cleaning contractor's work, 考核保洁外包质量]
      - [scheduling lobby stone care, 安排大堂石材养护]
      - [organising estate pest control, 组织小区四害消杀]
    problem:
      - [smells from the refuse room, 垃圾房异味扰民]
      - [a resident slipping on a mopped floor, 业主在刚拖的地面滑倒]
      - [bulky waste dumped in common areas, 公区被乱丢大件垃圾]
    tool:
      - [a common-area cleaning frequency chart, 公区保洁频次表]
      - [a ride-on floor scrubber, 驾驶式洗地机]
      - [a cleaning chemical dilution chart, 清洁剂配比表]
  - code: alterations-coordinator
    title: [Alterations Coordinator, 物业装修管理员]
    aliases: [tenant coordinator, tenant improvement coordinator, 装修管理员, 装修巡查员, 二装管理]
    task:
      - [reviewing an owner's renovation application, 审核业主装修申请]
      - [inspecting flats under renovation, 巡查在装修的房屋]
      - [briefing contractors on building rules, 向装修队交代管理规定]
      - [signing off a completed alteration, 办理装修完工查验]
    problem:
      - [an owner building an unapproved extension, 业主违规搭建]
      - [drilling during quiet hours, 装修队在休息时段打孔]
      - [renovation rubble blocking a shared drain, 装修废料堵塞公共管道]
    tool:
      - [an alteration agreement, 装修管理服务协议]
      - [a plan of a block's load-bearing walls, 楼栋承重墙分布图]
      - [a contractor access pass, 装修人员出入证]
  - code: business-park-operations-specialist
    title: [Business Park Operations Specialist, 园区运营专员]
    aliases: [industrial park manager, coworking community manager, 产业园运营, 园区管理员, 孵化器运营]
    task:
      - [onboarding a company into a park, 办理企业入园]
      - [visiting park tenants about their needs, 走访园区企业]
      - [helping tenants apply for local incentives, 协助入园企业申报政策]
      - [running a park networking event, 举办园区企业对接会]
    problem:
      - [a growing tenant with no room to expand, 企业扩张却无房可调]
      - [a tenant storing unapproved chemicals, 入园企业违规存放化学品]
      - [a park shuttle that cannot meet demand, 园区班车运力不足]
    tool:
      - [a park tenant database, 入园企业档案]
      - [a shared space booking system, 园区共享空间预订系统]
      - [a park output and occupancy report, 园区产值和入驻率报表]
  - code: pool-maintenance-technician
    title: [Pool Maintenance Technician, 泳池维护员]
    aliases: [pool cleaner, pool service technician, pool boy, 泳池保洁, 泳池水质管理员, 泳池机房工]
    task:
      - [balancing pool water chemistry, 调节泳池水质]
      - [vacuuming a pool floor, 给泳池池底吸污]
      - [backwashing a pool filter, 反冲洗泳池砂缸]
      - [reopening a pool for the season, 做泳池开放前的准备]
    problem:
      - [pool water turning green overnight, 池水一夜之间变绿]
      - [swimmers complaining of stinging eyes, 泳客反映池水刺眼]
      - [a loose pool drain cover, 池底回水口盖板松动]
    tool:
      - [a pool water test kit, 泳池水质检测盒]
      - [a pool chlorine dosing pump, 泳池投药泵]
      - [a robotic pool cleaner, 泳池自动吸污机]
  - code: building-plant-operator
    title: [Building Plant Operator, 楼宇设备运行工]
    aliases: [stationary engineer, chiller plant operator, 空调运行工, 物业运行工, 机房值班员]
    task:
      - [starting a chiller plant in sequence, 按顺序启动冷水机组]
      - [changing a building from cooling to heating, 做空调系统冬夏转换]
      - [logging plant room readings, 抄录机房运行参数]
      - [cleaning a cooling tower, 清洗冷却塔]
    problem:
      - [a chiller surging, 离心式冷机喘振]
      - [a roof tank overflowing, 屋顶水箱溢流]
      - [an air-bound circulation pump, 空调循环泵进气]
    tool:
      - [a chiller control panel, 冷水机组控制屏]
      - [a cooling water dosing unit, 冷却水加药装置]
      - [a building management workstation, 楼宇自控工作站]
  - code: high-rise-window-cleaner
    title: [High-Rise Window Cleaner, 外墙清洗工]
    aliases: [rope access technician, window cleaner, 蜘蛛人, 高空清洗工, 高空作业工]
    task:
      - [choosing rope anchors on a roof, 在楼顶选择绳索锚点]
      - [washing glass on a rope descent, 沿绳下降清洗玻璃]
      - [removing stains from stone cladding, 清除外墙石材污渍]
      - [cordoning off the area below a drop, 设置高空作业地面警戒]
    problem:
      - [a rope chafing on a parapet, 绳索在女儿墙处磨损]
      - [a partner stranded on the ropes, 同伴悬在半空无法下降]
      - [cleaning fluid etching a facade, 清洗剂腐蚀幕墙]
    tool:
      - [a rope descender, 绳索下降器]
      - [a backup rope fall arrester, 安全绳自锁器]
      - [a roof-mounted cleaning cradle, 擦窗机]
  - code: pest-control-technician
    title: [Pest Control Technician, 消杀员]
    aliases: [exterminator, pest controller, fumigator, 有害生物防制员, 灭鼠, 除虫, 白蚁防治员]
    task:
      - [surveying a building for signs of pests, 勘查建筑内的虫鼠迹象]
      - [treating a kitchen for cockroaches, 给厨房做灭蟑处理]
      - [sealing rodent entry points, 封堵老鼠进出的通道]
      - [diluting an insecticide for indoor use, 配制室内用的杀虫药液]
    problem:
      - [bedbugs returning after treatment, 臭虫在消杀后再次出现]
      - [a pet getting at rodent bait, 宠物误食鼠药]
      - [termites spreading behind a wall, 白蚁在墙内蔓延]
    tool:
      - [tamper-resistant bait stations, 带锁毒饵站]
      - [an ultra-low-volume fogger, 超低容量喷雾器]
      - [insect monitoring traps, 虫害监测粘板]
