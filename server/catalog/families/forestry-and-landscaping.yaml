family: forestry-and-landscaping
industry: agriculture
competencies: [professional_knowledge, planning, attention_to_detail, problem_solving, teamwork]
keyTerms:
  en: [species, soil, survival, pruning, season, pest, watering, site, safety, habitat, canopy, roots, survey, maintenance]
  zh: [树种, 土壤, 成活率, 修剪, 季节, 病虫害, 浇水, 立地, 安全, 生境, 树冠, 根系, 调查, 养护]
questions:
  - competency: professional_knowledge
    en: How do you judge whether plants suit the place where they are growing?
    zh: 你怎么判断一种植物适不适合它所在的地方？
  - competency: professional_knowledge
    en: What are the main dangers of your outdoor work, and how do you guard against them?
    zh: 你的户外作业主要有哪些危险？你怎么防范？
  - competency: professional_knowledge
    en: How do you get the job done while disturbing soil and wildlife as little as possible?
    zh: 你怎么在完成任务的同时，尽量少干扰土壤和野生动物？
  - competency: planning
    en: How does your work change through the four seasons?
    zh: 一年四季，你的工作重点分别是什么？
  - competency: planning
    en: You have a large area and few people. How do you decide what comes first?
    zh: 负责的面积大、人手少，你怎么决定先做什么？
  - competency: planning
    en: What do you do before and after a severe storm?
    zh: 大风暴雨前后，你分别要做哪些事？
  - competency: attention_to_detail
    en: Which early signs tell you that trees or plants are under stress?
    zh: 哪些早期迹象说明树木或植被的长势出了问题？
  - competency: attention_to_detail
    en: What do you check on your tools and gear before going out?
    zh: 出工前，你会怎么检查工具和装备？
  - competency: attention_to_detail
    en: How do you record what you find so that someone else can locate it?
    zh: 你怎么记录现场发现的情况，让别人也能准确找到位置？
  - competency: problem_solving
    en: A patch of vegetation is dying while everything around it thrives. How do you find the cause?
    zh: 一片植被在枯死，周围却长得很好，你怎么查原因？
  - competency: problem_solving
    en: Conditions on the ground do not match the plan you were given. What do you do?
    zh: 现场情况和拿到的方案对不上，你会怎么办？
  - competency: problem_solving
    en: People keep damaging an area that you look after. How do you stop it?
    zh: 总有人破坏你负责的区域，你会怎么解决？
  - competency: teamwork
    en: How do you keep in touch and stay safe when a crew is spread out?
    zh: 大家分散作业时，你们怎么保持联系、互相照应？
  - competency: teamwork
    en: A workmate takes a dangerous shortcut to finish early. What do you do?
    zh: 工友为了早点收工而冒险图省事，你会怎么做？
  - competency: teamwork
    en: How do you bring temporary workers up to standard quickly?
    zh: 你怎么让临时工尽快达到作业要求？
positions:
  - code: landscape-maintenance-worker
    title: [Landscape Maintenance Worker, 绿化养护工]
    aliases: [groundskeeper, landscaper, lawn care, landscaping, 绿化工, 园林工人, 绿化养护, 小区绿化]
    task:
      - [clipping a hedge level, 把绿篱修剪平整]
      - [watering street planting in summer, 在夏季给道路绿化浇水]
      - [replanting gaps in a shrub bed, 给色块补植苗木]
      - [wrapping and whitewashing trees for winter, 给树木涂白防寒]
    problem:
      - [weeds overrunning a planted verge, 绿化带杂草丛生]
      - [stones thrown by a brush cutter, 割灌机打飞石子]
      - [road salt damaging shrubs, 融雪剂伤到灌木]
    tool:
      - [a hedge trimmer, 绿篱机]
      - [a watering truck, 绿化洒水车]
      - [a leaf blower, 吹叶机]
  - code: gardener
    title: [Gardener, 园艺师]
    aliases: [horticulturist, private gardener, 园丁, 花园养护, 庭院园艺师, 花匠]
    task:
      - [planting a border for year-round colour, 配植四季有景的花境]
      - [pruning and training climbing roses, 修剪牵引藤本月季]
      - [improving heavy garden soil, 改良黏重的庭院土壤]
      - [dividing perennials, 给宿根花卉分株]
    problem:
      - [powdery mildew across a garden, 花园里白粉病蔓延]
      - [an owner wanting sun lovers in shade, 业主要在背阴处种喜阳植物]
      - [a flower bed waterlogged after rain, 花坛雨后积水烂根]
    tool:
      - [bypass secateurs, 园艺手剪]
      - [a compost bin, 堆肥箱]
      - [a garden watering timer, 庭院定时浇灌器]
  - code: arborist
    title: [Arborist, 树艺师]
    aliases: [tree surgeon, tree climber, 修树工, 攀树师, 古树养护]
    task:
      - [assessing a tree's risk of failure, 评估树木倒伏风险]
      - [reducing a crown from ropes, 攀树缩剪树冠]
      - [dismantling a tree beside a house, 分段伐除房屋旁的大树]
      - [reviving a veteran tree, 给古树复壮]
    problem:
      - [hidden decay inside a trunk, 树干内部空腐]
      - [a broken limb hanging over a road, 断枝悬在道路上方]
      - [roots cut by trenching, 树根被开挖施工切断]
    tool:
      - [a tree climbing harness, 攀树安全带]
      - [a sonic tree tomograph, 树木声波探测仪]
      - [a branch chipper, 树枝粉碎机]
  - code: landscaping-project-manager
    title: [Landscaping Project Manager, 园林工程师]
    aliases: [landscape site manager, landscaping foreman, 园林施工员, 绿化工程师, 园林项目经理, 绿化主管]
    competencies: [professional_knowledge, planning, attention_to_detail, problem_solving, teamwork, leadership]
    task:
      - [transplanting a mature tree, 移植大规格乔木]
      - [shaping ground for planting, 给绿地堆坡整形]
      - [accepting nursery stock on site, 验收进场苗木]
      - [handing over after the establishment period, 在养护期满后办理移交]
    problem:
      - [planting forced into midsummer, 被迫在盛夏反季节栽植]
      - [rubble buried under the topsoil, 种植土下埋着建筑垃圾]
      - [many trees dying within the warranty, 质保期内苗木大量死亡]
    tool:
      - [a planting plan and schedule, 种植施工图和苗木表]
      - [tree stakes and guys, 树木支撑架]
      - [landscaping acceptance standards, 园林绿化验收规范]
  - code: tree-nursery-grower
    title: [Tree Nursery Grower, 苗圃技术员]
    aliases: [nursery worker, tree propagator, horticulturist, garden centre assistant, 苗圃工, 苗木培育, 育苗工, 苗圃管理]
    task:
      - [treating tree seed before sowing, 给林木种子催芽]
      - [budding ornamental trees, 给观赏苗木芽接]
      - [lifting and wrapping a root ball, 起苗并包扎土球]
      - [hardening off young trees, 给幼苗炼苗]
    problem:
      - [damping-off in a seedbed, 苗床发生猝倒病]
      - [roots circling in containers, 容器苗盘根]
      - [nursery stock outgrowing its market, 苗木长过规格还没卖掉]
    tool:
      - [a mist propagation bench, 全光喷雾扦插床]
      - [air-pruning pots, 控根容器]
      - [a tree spade, 挖树机]
  - code: turf-manager
    title: [Turf Manager, 草坪养护师]
    aliases: [greenkeeper, sports turf groundsman, groundsman, 草坪工, 球场草坪养护, 草坪总监, 草坪技术员]
    task:
      - [setting mowing heights through the year, 按季节确定剪草高度]
      - [aerating and topdressing turf, 给草坪打孔覆沙]
      - [overseeding for winter, 给草坪做冬季交播]
      - [repairing a pitch after a match, 在赛后修复球场草皮]
    problem:
      - [brown patch appearing overnight, 草坪一夜出现褐斑]
      - [grubs eating grass roots, 蛴螬啃食草根]
      - [turf thinning in a stadium's shade, 看台阴影处草皮稀疏]
    tool:
      - [a cylinder mower, 滚刀剪草机]
      - [a green speed meter, 果岭测速尺]
      - [a turf scarifier, 梳草机]
  - code: forest-ranger
    title: [Forest Ranger, 护林员]
    aliases: [forest warden, park ranger, 巡护员, 森林管护员, 生态护林员, 巡山员]
    task:
      - [walking a forest patrol route, 按路线巡山护林]
      - [checking visitors for fire sources, 在卡口检查进山火源]
      - [explaining forest rules to villagers, 向村民宣讲护林规定]
      - [maintaining boundary markers, 维护林区界桩]
    problem:
      - [fresh stumps from illegal felling, 发现盗伐留下的新树桩]
      - [people burning offerings near woodland, 有人在林边烧纸]
      - [livestock grazing in a closed forest, 封山区里有人放牧]
    tool:
      - [a ranger patrol app, 巡护定位App]
      - [lookout tower binoculars, 瞭望塔望远镜]
      - [a forest compartment map, 林班图]
  - code: forester
    title: [Forester, 林业工程师]
    aliases: [forestry technician, silviculturist, 林业技术员, 营林员, 林场技术员]
    task:
      - [designing an afforestation scheme, 编制造林作业设计]
      - [marking trees for thinning, 给间伐木打号]
      - [writing a forest management plan, 编制森林经营方案]
      - [converting a monoculture to mixed forest, 把纯林改造成混交林]
    problem:
      - [poor survival in a new plantation, 新造林成活率不达标]
      - [a dispute over forest ownership, 出现林权纠纷]
      - [a stand broken by ice and snow, 林分遭受冰雪灾害]
    tool:
      - [site index tables, 立地指数表]
      - [a felling licence, 林木采伐许可证]
      - [a stand density diagram, 林分密度控制图]
  - code: forest-inventory-technician
    title: [Forest Inventory Technician, 林业调查员]
    aliases: [timber cruiser, forest surveyor, 森林资源调查, 林业调查规划, 林调员, 林业碳汇调查]
    task:
      - [laying out a forest sample plot, 布设森林样地]
      - [measuring every tree in a plot, 在样地内每木检尺]
      - [estimating timber volume and carbon, 估算蓄积量和碳储量]
      - [checking forest change seen on imagery, 实地核实林地变化图斑]
    problem:
      - [a permanent plot that cannot be found, 固定样地找不到标记]
      - [dense canopy blocking satellite positioning, 林冠遮挡导致定位漂移]
      - [a tree species that is hard to identify, 样地里的树种难以辨认]
    tool:
      - [a diameter tape, 胸径尺]
      - [a hypsometer, 测高器]
      - [an increment borer, 生长锥]
  - code: logger
    title: [Logger, 伐木工]
    aliases: [lumberjack, tree feller, 采伐工, 油锯手, 砍树工]
    task:
      - [felling a tree in a chosen direction, 控制倒向伐倒树木]
      - [limbing and cutting logs to length, 给伐倒木打枝造材]
      - [skidding logs down a slope, 在坡地上集材]
      - [sharpening a saw chain, 锉磨锯链]
    problem:
      - [a felled tree hung up in another, 伐倒木搭挂在别的树上]
      - [a saw pinched in the cut, 锯板被夹住]
      - [a trunk splitting during felling, 伐木时树干劈裂]
    tool:
      - [a chainsaw, 油锯]
      - [felling wedges, 伐木楔]
      - [a log grapple, 抓木机]
  - code: tree-planter
    title: [Tree Planter, 造林工]
    aliases: [reforestation worker, forestry labourer, 植树工, 种树工人, 营林工人, 治沙工]
    task:
      - [digging planting pits on a hillside, 在山坡上挖穴整地]
      - [planting bare-root seedlings, 栽植裸根苗]
      - [clearing brush around young trees, 给幼林割灌抚育]
      - [laying straw grids on sand, 在沙地扎草方格]
    problem:
      - [seedling roots drying before planting, 苗根在栽植前失水]
      - [rabbits gnawing new saplings, 野兔啃食新栽幼树]
      - [ground too stony to dig, 造林地石多土薄]
    tool:
      - [a petrol earth auger, 汽油挖坑机]
      - [water-retaining root gel, 蘸根保水剂]
      - [a spacing line, 株行距定点绳]
  - code: wildland-firefighter
    title: [Wildland Firefighter, 森林消防员]
    aliases: [forest firefighter, wildfire crew member, 森林扑火队员, 扑火队员, 森林防火员]
    task:
      - [cutting a firebreak, 开设防火隔离带]
      - [choosing escape routes on a hillside, 在山地火场选定撤离路线]
      - [mopping up a burned edge, 清理看守火烧迹地边缘]
      - [relaying water up a mountain, 向山上接力供水]
    problem:
      - [a sudden wind shift on the fire line, 火线上风向突变]
      - [embers starting fires behind the crew, 飞火在队伍身后引燃]
      - [fire smouldering underground, 腐殖层下有地下火]
    tool:
      - [a backpack fire blower, 风力灭火机]
      - [a drip torch, 滴油式点火器]
      - [a forest fire danger rating, 森林火险等级预报]
  - code: forest-pest-control-technician
    title: [Forest Pest Control Technician, 林业有害生物防治员]
    aliases: [forest health technician, tree pest inspector, 森防员, 森林病虫害防治, 林业检疫员]
    task:
      - [surveying for pine wilt, 普查松材线虫病]
      - [removing and destroying infected trees, 清理除治疫木]
      - [releasing parasitic wasps, 释放寄生蜂]
      - [inspecting timber and seedlings for pests, 检疫调运的木材和苗木]
    problem:
      - [webworms stripping roadside trees, 美国白蛾吃光行道树叶]
      - [villagers taking infected wood home, 村民私藏疫木]
      - [an invasive vine smothering woodland, 入侵藤本覆盖林地]
    tool:
      - [longhorn beetle traps, 天牛诱捕器]
      - [a trunk injector, 树干注药器]
      - [a thermal fogger, 烟雾机]
  - code: wildlife-conservation-officer
    title: [Wildlife Conservation Officer, 野生动物保护员]
    aliases: [wildlife ranger, nature reserve officer, 野保员, 自然保护区工作人员, 野生动物监测员, 湿地管护员]
    task:
      - [walking a wildlife transect, 开展野生动物样线调查]
      - [counting migratory waterbirds, 统计迁徙水鸟]
      - [clearing snares from a reserve, 在保护区清除猎套]
      - [releasing a rescued wild animal, 放归获救的野生动物]
    problem:
      - [wild boar raiding farmland, 野猪下山毁坏庄稼]
      - [photographers disturbing a nest, 拍鸟者惊扰鸟巢]
      - [several wild birds found dead, 发现多只野鸟死亡]
    tool:
      - [a wild animal transport crate, 野生动物转运笼]
      - [satellite tracking collars, 卫星追踪项圈]
      - [a spotting scope, 单筒观鸟镜]
  - code: indoor-plant-technician
    title: [Indoor Plant Technician, 绿植养护员]
    aliases: [interior landscaper, plant care technician, 绿植租摆, 花卉租摆养护, 室内绿化, 植物养护师]
    task:
      - [choosing plants for a dim office, 为弱光办公室选绿植]
      - [servicing a route of rented plants, 巡回养护租摆植物]
      - [repotting a large foliage plant, 给大型观叶植物换盆]
      - [maintaining a living wall, 养护植物墙]
    problem:
      - [fungus gnats in office pots, 办公室花盆生小飞虫]
      - [leaves scorched by air conditioning, 空调风吹得叶片焦边]
      - [a planter leaking onto a client's carpet, 花盆漏水浸湿客户地毯]
    tool:
      - [self-watering planters, 自吸水花盆]
      - [a pot moisture probe, 盆土湿度计]
      - [a plant replacement record, 绿植更换记录单]
