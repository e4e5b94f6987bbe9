family: crop-farming
industry: agriculture
competencies: [professional_knowledge, planning, problem_solving, attention_to_detail, learning]
keyTerms:
  en: [soil, season, yield, irrigation, fertiliser, pest, disease, variety, harvest, weather, quality, cost, residue, records]
  zh: [土壤, 农时, 产量, 灌溉, 施肥, 虫害, 病害, 品种, 采收, 天气, 品质, 成本, 农残, 记录]
questions:
  - competency: professional_knowledge
    en: Which factors decide the yield and quality of the crops you work with?
    zh: 你接触的作物，产量和品质主要由哪些因素决定？
  - competency: professional_knowledge
    en: How do you keep people and produce safe when farm chemicals are used?
    zh: 使用农药等投入品时，你怎么保证人员和农产品的安全？
  - competency: professional_knowledge
    en: What can be done to cut growing costs without hurting the crop?
    zh: 在不影响收成的前提下，有哪些办法能降低种植成本？
  - competency: planning
    en: Take me through your working year. When are the moments you cannot miss?
    zh: 讲讲你一年的工作安排，哪些节点绝对不能耽误？
  - competency: planning
    en: A week of rain is forecast in the busiest season. How do you replan?
    zh: 农忙时预报要连下一周雨，你怎么重新安排？
  - competency: planning
    en: What do you get ready in the quiet months?
    zh: 农闲时你会提前做好哪些准备？
  - competency: problem_solving
    en: One part of a crop is doing much worse than the rest. How do you find the cause?
    zh: 同一批作物里有一部分明显不如其他的，你怎么找原因？
  - competency: problem_solving
    en: Labour and machines are both short at the peak. What do you do?
    zh: 最忙的时候人手和机械都不够，你会怎么办？
  - competency: problem_solving
    en: Tell me about a loss to weather or pests and what you did about it.
    zh: 讲一次天气或病虫造成的损失，你当时是怎么补救的？
  - competency: attention_to_detail
    en: What do you look for on your daily round?
    zh: 每天巡查时，你重点看什么？
  - competency: attention_to_detail
    en: Which records do you keep, and when have they proved useful?
    zh: 你平时会做哪些生产记录？它们什么时候派上过用场？
  - competency: attention_to_detail
    en: How do you make sure rates and quantities are right before a job starts?
    zh: 作业开始前，你怎么确保用量和配比没有算错？
  - competency: learning
    en: How do you decide whether a new variety or technique is worth adopting?
    zh: 你怎么判断一个新品种或新技术值不值得用？
  - competency: learning
    en: An experienced farmer's advice conflicts with the technical guidance. What do you do?
    zh: 老把式的经验和技术规程不一致时，你会怎么做？
  - competency: learning
    en: What did last season teach you that you will do differently?
    zh: 上一季给了你什么教训？这一季你会怎么改？
positions:
  - code: farm-worker
    title: [Farm Worker, 农场工人]
    aliases: [farmhand, farm labourer, farm hand, fruit picker, ranch hand, crop picker, agricultural worker, harvest worker, farming, 农工, 种植工, 采摘工, 农民]
    task:
      - [transplanting seedlings by hand, 人工移栽秧苗]
      - [weeding and thinning a row, 给作物除草间苗]
      - [picking and crating ripe produce, 采摘装筐成熟的果菜]
      - [laying plastic mulch, 铺设地膜]
    problem:
      - [produce bruised during picking, 采摘时碰伤果实]
      - [a workmate overcome by heat in the field, 工友在地里中暑]
      - [transplants wilting the next day, 移栽的苗第二天就蔫]
    tool:
      - [a knapsack sprayer, 背负式喷雾器]
      - [a walk-behind tiller, 微耕机]
      - [a hoe and sickle, 锄头和镰刀]
  - code: farm-manager
    title: [Farm Manager, 农场场长]
    aliases: [farm supervisor, agricultural manager, 农场经理, 种植基地负责人, 基地主管, 合作社经理]
    competencies: [professional_knowledge, planning, problem_solving, attention_to_detail, learning, leadership]
    task:
      - [drawing up a yearly cropping plan, 制定全年种植计划]
      - [hiring and organising seasonal pickers, 招用并组织季节工]
      - [securing buyers before harvest, 在采收前落实销路]
      - [calculating profit for each field, 核算每块地的收益]
    problem:
      - [prices collapsing at harvest, 丰收时价格暴跌]
      - [hail destroying a crop, 冰雹毁掉大片作物]
      - [landowners wanting leased fields back, 农户要收回流转的土地]
    tool:
      - [a farm management app, 农场管理软件]
      - [a crop insurance policy, 农业保险保单]
      - [good agricultural practice certification, 良好农业规范认证]
  - code: agronomist
    title: [Agronomist, 农艺师]
    aliases: [agricultural technician, extension officer, 农技员, 农业技术员, 种植技术员, 农技推广]
    task:
      - [writing a fertiliser plan from soil tests, 按测土结果制定施肥方案]
      - [running a demonstration plot, 建设示范田]
      - [estimating yield before harvest, 在收获前测产]
      - [training growers in the field, 在田间培训农户]
    problem:
      - [leaves yellowing for no clear reason, 叶片不明原因发黄]
      - [growers ignoring technical advice, 农户不接受技术指导]
      - [soil turning acidic and compacted, 土壤酸化板结]
    tool:
      - [a soil auger, 取土钻]
      - [a chlorophyll meter, 叶绿素仪]
      - [satellite crop imagery, 卫星长势遥感图]
  - code: grain-farmer
    title: [Grain Farmer, 粮食种植员]
    aliases: [arable farmer, rice farmer, farmer, 种粮大户, 水稻种植, 大田种植, 小麦种植, 农民, 种地]
    task:
      - [raising rice seedlings in trays, 用秧盘育水稻秧]
      - [choosing a sowing date and rate, 确定播期和播量]
      - [top-dressing wheat in spring, 给返青小麦追肥]
      - [managing water in a paddy, 管理稻田水层]
    problem:
      - [a cereal crop flattened by wind, 庄稼被大风吹倒伏]
      - [patchy emergence after sowing, 播种后缺苗断垄]
      - [grain sprouting in the ear, 连阴雨导致穗发芽]
    tool:
      - [a rice transplanter, 插秧机]
      - [seed dressing, 种子包衣剂]
      - [a crop rotation plan, 轮作方案]
  - code: greenhouse-grower
    title: [Greenhouse Grower, 温室种植技术员]
    aliases: [vegetable grower, hydroponic grower, 大棚技术员, 蔬菜种植, 无土栽培, 设施农业技术员]
    task:
      - [training and pruning tomato vines, 给番茄整枝吊蔓]
      - [venting a greenhouse to control humidity, 给大棚放风排湿]
      - [mixing a hydroponic nutrient solution, 配制无土栽培营养液]
      - [grafting cucumber seedlings, 嫁接黄瓜苗]
    problem:
      - [grey mould spreading under cover, 棚内灰霉病蔓延]
      - [heavy snow loading a greenhouse roof, 大雪压棚]
      - [nematodes building up after repeated crops, 连作导致根结线虫加重]
    tool:
      - [a greenhouse climate computer, 温室环境控制器]
      - [an EC and pH pen, EC和pH测试笔]
      - [bumblebee pollination boxes, 熊蜂授粉箱]
  - code: orchard-grower
    title: [Orchard Grower, 果树技术员]
    aliases: [fruit grower, orchardist, 果农, 果园管理, 果树修剪, 葡萄种植]
    task:
      - [pruning fruit trees in winter, 给果树做冬剪]
      - [thinning blossom and fruit, 疏花疏果]
      - [top-grafting to a new variety, 给果树高接换种]
      - [judging when fruit is ready to pick, 判断果实的采收期]
    problem:
      - [a late frost at flowering, 花期遭遇倒春寒]
      - [fruit splitting after rain, 雨后大量裂果]
      - [trees cropping only in alternate years, 果树出现大小年]
    tool:
      - [electric pruning shears, 电动修枝剪]
      - [fruit protection bags, 果实套袋]
      - [a fruit firmness tester, 果实硬度计]
  - code: tea-grower
    title: [Tea Grower, 茶园技术员]
    aliases: [tea farmer, tea maker, 茶农, 制茶师, 炒茶师, 茶园管理]
    task:
      - [setting a plucking standard for spring tea, 确定春茶采摘标准]
      - [pruning tea bushes, 修剪茶蓬]
      - [withering freshly picked leaves, 摊晾萎凋鲜叶]
      - [feeding a tea garden in autumn, 给茶园施秋季基肥]
    problem:
      - [leafhoppers damaging new shoots, 小绿叶蝉危害新梢]
      - [fresh leaves reddening in the basket, 鲜叶堆闷发红]
      - [a scorched taste in finished tea, 成茶带焦味]
    tool:
      - [a tea plucking machine, 采茶机]
      - [sticky traps between tea rows, 茶园诱虫板]
      - [tea garden frost fans, 茶园防霜扇]
  - code: mushroom-grower
    title: [Mushroom Grower, 食用菌技术员]
    aliases: [mushroom farmer, mushroom cultivator, 食用菌种植, 蘑菇种植, 菌菇技术员, 菌种工]
    task:
      - [mixing and bagging substrate, 拌料并装菌袋]
      - [inoculating under sterile conditions, 在无菌条件下接菌种]
      - [triggering a flush, 给菌棒催蕾出菇]
      - [propagating mushroom spawn, 扩繁食用菌菌种]
    problem:
      - [green mould in the grow bags, 菌袋感染绿霉]
      - [mycelium overheating during incubation, 发菌期烧菌]
      - [long stems with tiny caps, 菇柄细长菇盖过小]
    tool:
      - [a substrate steriliser, 菌包灭菌柜]
      - [a fruiting room carbon dioxide sensor, 菇房二氧化碳传感器]
      - [a fogging humidifier, 菇房雾化加湿器]
  - code: flower-grower
    title: [Flower Grower, 花卉种植员]
    aliases: [floriculturist, cut flower grower, 花农, 花卉园艺师, 花卉技术员, 花圃工]
    task:
      - [timing blooms for a festival, 为节日调控花期]
      - [rooting flower cuttings, 扦插繁殖花苗]
      - [pinching pot plants into shape, 给盆花摘心整形]
      - [grading and precooling cut stems, 给鲜切花分级预冷]
    problem:
      - [thrips scarring petals, 蓟马危害花瓣]
      - [buds dropping before sale, 出圃前花蕾脱落]
      - [pot plants growing leggy, 盆花徒长]
    tool:
      - [blackout screens and grow lights, 遮光幕和补光灯]
      - [plant growth regulators, 植物生长调节剂]
      - [an ebb-and-flow bench, 潮汐苗床]
  - code: farm-machinery-operator
    title: [Farm Machinery Operator, 农机驾驶员]
    aliases: [tractor driver, combine operator, 农机手, 拖拉机驾驶员, 收割机司机, 农机操作员]
    task:
      - [setting up a combine for a crop, 按作物调整收割机]
      - [ploughing to an even depth, 按均匀深度耕地]
      - [calibrating a seed drill, 调校播种机的排种量]
      - [moving machinery between farms, 驾驶农机跨区转场]
    problem:
      - [a threshing drum blocking, 脱粒滚筒堵塞]
      - [a tractor bogged in a wet field, 拖拉机陷进湿地]
      - [too much grain lost behind the combine, 机收损失率过高]
    tool:
      - [satellite auto-steering, 北斗自动驾驶系统]
      - [a three-point hitch, 三点悬挂装置]
      - [a straw baler, 秸秆打捆机]
  - code: agricultural-drone-pilot
    title: [Agricultural Drone Pilot, 植保无人机飞手]
    aliases: [crop spraying pilot, spray drone operator, 植保飞手, 飞防, 农用无人机飞手, 无人机打药]
    task:
      - [mapping a field for spray routes, 测绘地块并规划喷洒航线]
      - [setting droplet size and flight height, 设定雾滴大小和飞行高度]
      - [spraying a hillside orchard, 给山地果园做飞防]
      - [rotating batteries through a spray day, 在作业中轮换电池]
    problem:
      - [spray drifting onto a neighbour's pond, 药液飘到邻家鱼塘]
      - [a drone clipping a power line, 植保机挂到电线]
      - [missed strips showing after treatment, 作业后出现漏喷带]
    tool:
      - [a multirotor spray drone, 多旋翼植保机]
      - [a granule spreading attachment, 无人机播撒器]
      - [water-sensitive paper, 雾滴测试卡]
  - code: crop-protection-specialist
    title: [Crop Protection Specialist, 植保技术员]
    aliases: [plant protection officer, crop advisor, 植保员, 农资技术员, 病虫害防治员, 农药技术服务]
    task:
      - [scouting a field for pests, 下田调查虫情]
      - [telling fungal from bacterial disease, 区分真菌和细菌病害]
      - [choosing compatible products for a tank mix, 选配可混用的农药]
      - [issuing a pest forecast, 发布病虫害预报]
    problem:
      - [pests resistant to the usual product, 害虫对常用药产生抗性]
      - [herbicide injury in a crop, 作物出现除草剂药害]
      - [residues above the limit near harvest, 临近采收农残超标]
    tool:
      - [pheromone traps, 性信息素诱捕器]
      - [a pesticide label, 农药标签]
      - [economic action thresholds, 病虫防治指标]
  - code: plant-breeder
    title: [Plant Breeder, 作物育种员]
    aliases: [seed breeder, seed production technician, 育种员, 制种技术员, 种子研发, 育种专员]
    task:
      - [choosing parents for a cross, 选配杂交亲本]
      - [emasculating and pollinating by hand, 人工去雄授粉]
      - [selecting plants from a segregating population, 在分离群体中选单株]
      - [running multi-site variety trials, 开展品种多点试验]
    problem:
      - [parent lines flowering at different times, 父母本花期不遇]
      - [a seed lot failing purity tests, 种子纯度不达标]
      - [a high-yield line prone to disease, 高产品系不抗病]
    tool:
      - [marker-assisted selection, 分子标记辅助选择]
      - [a pedigree field book, 系谱记载本]
      - [a germination chamber, 种子发芽箱]
  - code: irrigation-technician
    title: [Irrigation Technician, 农田灌溉技术员]
    aliases: [irrigator, fertigation technician, 灌溉工, 水肥一体化技术员, 滴灌技术员]
    task:
      - [laying out drip lines, 布设滴灌带]
      - [scheduling irrigation by growth stage, 按生育期安排灌水]
      - [injecting fertiliser into irrigation water, 随水施入肥料]
      - [draining an irrigation system for winter, 在入冬前排空灌溉管网]
    problem:
      - [drip emitters clogging, 滴头大面积堵塞]
      - [low pressure at the far end of a field, 地块末端水压不足]
      - [a well running low in a drought, 旱季机井出水不足]
    tool:
      - [soil moisture probes, 土壤墒情传感器]
      - [a sand media filter, 砂石过滤器]
      - [a centre pivot, 指针式喷灌机]
  - code: grain-storage-keeper
    title: [Grain Storage Keeper, 粮油保管员]
    aliases: [grain elevator operator, silo keeper, 粮库保管员, 粮食保管员, 粮食烘干工]
    task:
      - [grading grain at intake, 给入库粮食验质定等]
      - [drying wet maize, 烘干高水分玉米]
      - [aerating a full granary, 给满仓粮堆通风]
      - [sealing a store for fumigation, 密闭粮仓准备熏蒸]
    problem:
      - [a hot spot in stored grain, 粮堆局部发热]
      - [condensation on the grain surface, 粮面结露]
      - [a grain bridge forming during unloading, 出仓时粮食结拱]
    tool:
      - [grain temperature cables, 粮情测温电缆]
      - [a grain moisture tester, 谷物水分测定仪]
      - [a phosphine gas detector, 磷化氢检测仪]
