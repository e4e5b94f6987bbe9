family: architecture-and-interior-design
industry: construction
competencies: [professional_knowledge, customer_focus, communication, problem_solving, attention_to_detail]
keyTerms:
  en: [brief, concept, layout, code, material, drawing, budget, circulation, detail, coordination, site, scale, user, sustainability]
  zh: [任务书, 概念, 布局, 规范, 材料, 图纸, 造价, 动线, 节点, 专业配合, 场地, 尺度, 使用者, 落地]
questions:
  - competency: professional_knowledge
    en: How do building and planning regulations shape your work?
    zh: 建筑和规划方面的规范怎样影响你的工作？
  - competency: professional_knowledge
    en: How does your work change between concept stage and construction drawings?
    zh: 从方案阶段到施工图阶段，你的工作有什么不同？
  - competency: professional_knowledge
    en: How do you take energy use and sustainability into account on a project?
    zh: 你在项目中怎样考虑节能和可持续？
  - competency: customer_focus
    en: How do you find out what a client needs when the brief is vague?
    zh: 任务书很模糊时，你怎么弄清客户真正的需求？
  - competency: customer_focus
    en: The client wants one thing and the people using the space need another. What do you do?
    zh: 甲方的想法和空间使用者的需要不一致，你会怎么办？
  - competency: customer_focus
    en: How do you respond to a fifth round of design changes?
    zh: 方案已经改到第五轮，你会怎么应对？
  - competency: communication
    en: Take me through a project in your portfolio and your own part in it.
    zh: 请介绍你作品集里的一个项目，以及你本人负责的部分。
  - competency: communication
    en: How do you present a design to people who cannot read drawings?
    zh: 你怎么向看不懂图纸的人介绍设计？
  - competency: communication
    en: How do you settle a conflict with another design discipline?
    zh: 和其他设计专业发生冲突时，你怎么协调？
  - competency: problem_solving
    en: The project budget is cut by a third. How do you decide what to keep?
    zh: 项目造价被砍掉三分之一，你怎么决定保留什么？
  - competency: problem_solving
    en: Tell me about a site constraint that improved your design.
    zh: 讲一个场地限制反而让设计变得更好的例子。
  - competency: problem_solving
    en: What do you do when the built result differs from the design?
    zh: 建成效果和设计不一致时，你会怎么做？
  - competency: attention_to_detail
    en: How do you check your design work before issuing it?
    zh: 设计成果发出之前，你怎么自查？
  - competency: attention_to_detail
    en: How do you make sure a late change reaches every drawing and model?
    zh: 后期的一处修改，你怎么保证所有图纸和模型都同步？
  - competency: attention_to_detail
    en: What do you record on your first visit to a site?
    zh: 第一次踏勘现场，你会记录哪些内容？
positions:
  - code: architect
    title: [Architect, 建筑师]
    aliases: [architectural designer, project architect, 建筑设计师, 建筑方案设计, 注册建筑师]
    task:
      - [developing a building's massing, 推敲建筑体量]
      - [planning a tower core, 布置塔楼核心筒]
      - [designing fire escape routes, 设计防火分区和疏散]
      - [composing a building elevation, 设计建筑立面]
    problem:
      - [a scheme that overshadows its neighbours, 方案遮挡周边住宅日照]
      - [floor area exceeding the permitted ratio, 建筑面积超出容积率]
      - [a scheme rejected by the planning authority, 方案报规被退回]
    tool:
      - [Rhino and Grasshopper, Rhino和Grasshopper]
      - [the building fire code, 建筑防火规范]
      - [a physical study model, 建筑体块草模]
  - code: architectural-technologist
    title: [Architectural Technologist, 建筑施工图设计师]
    aliases: [architectural drafter, architectural technician, 建筑施工图, 施工图设计, 建筑助理设计师]
    task:
      - [drawing a wall section detail, 绘制墙身大样]
      - [detailing a stair and its headroom, 绘制楼梯详图]
      - [compiling a door and window schedule, 编制门窗表]
      - [laying out a basement car park, 排布地下车库车位]
    problem:
      - [a mandatory clause flagged in plan review, 审图查出违反强制性条文]
      - [a shaft that shifts between floors, 管井上下层错位]
      - [an accessible ramp that does not fit, 无障碍坡道放不下]
    tool:
      - [architectural drafting software, 天正建筑软件]
      - [a standard construction detail library, 建筑标准图集]
      - [a building assemblies schedule, 建筑构造做法表]
  - code: interior-designer
    title: [Interior Designer, 室内设计师]
    aliases: [home designer, residential interior designer, 家装设计师, 装修设计师, 室内设计]
    task:
      - [surveying a flat before design, 上门量房]
      - [replanning a small apartment, 优化小户型平面]
      - [choosing interior finishes, 搭配室内主材]
      - [presenting a home design and quote, 向业主讲解方案和报价]
    problem:
      - [a household split over style, 业主一家对风格意见不一]
      - [a low beam across the living room, 客厅有一道很低的横梁]
      - [a finished room unlike the rendering, 完工效果与效果图差距大]
    tool:
      - [SketchUp interior models, SketchUp室内模型]
      - [a household lifestyle questionnaire, 居住需求问卷]
      - [residential ergonomic dimensions, 住宅人体工学尺寸]
  - code: commercial-interior-designer
    title: [Commercial Interior Designer, 工装设计师]
    aliases: [workplace designer, retail space designer, 商业空间设计, 办公空间设计, 店铺设计师]
    task:
      - [test-fitting an office floor, 做办公楼层平面测排]
      - [planning restaurant front and back areas, 规划餐厅前后场动线]
      - [adapting a brand standard to a shop, 把品牌标准落到门店空间]
      - [designing a hotel mock-up room, 设计酒店样板间]
    problem:
      - [a landlord rejecting a shopfront design, 商场驳回店面设计]
      - [a finish that fails the fire rating, 饰面材料防火等级不够]
      - [a seat count that the space cannot hold, 空间容不下要求的座位数]
    tool:
      - [a tenant fit-out manual, 商户装修手册]
      - [a reflected ceiling plan, 综合天花图]
      - [a space adjacency diagram, 功能气泡图]
  - code: interior-decorator
    title: [Interior Decorator, 软装设计师]
    aliases: [FF&E designer, home stager, 软装搭配师, 陈设设计师, 软装顾问]
    task:
      - [building a room's colour scheme, 制定空间软装配色]
      - [selecting furniture to scale, 按空间尺度选配家具]
      - [styling a show home, 给样板房摆场]
      - [combining upholstery and curtain fabrics, 搭配布艺面料]
    problem:
      - [a sofa too large for the lift, 沙发进不了电梯]
      - [a chosen piece going out of production, 选定的家具停产]
      - [old furniture that clashes with the scheme, 业主旧家具与方案不搭]
    tool:
      - [a furnishing mood board, 软装意向板]
      - [a furniture and accessories schedule, 软装采购清单]
      - [a fabric swatch book, 布艺样册]
  - code: kitchen-and-cabinet-designer
    title: [Kitchen and Cabinet Designer, 全屋定制设计师]
    aliases: [kitchen designer, closet designer, 橱柜设计师, 定制家居设计师, 衣柜设计师]
    task:
      - [arranging a kitchen work sequence, 规划厨房洗切炒动线]
      - [dividing a wardrobe interior, 划分衣柜内部格局]
      - [rechecking dimensions before ordering cabinets, 在柜体下单前复尺]
      - [allowing for built-in appliances, 预留嵌入式电器位置]
    problem:
      - [a gas meter in the cabinet run, 燃气表挡在橱柜位置]
      - [a cabinet ordered in the wrong size, 柜体下单尺寸出错]
      - [a cabinet quote far above the package price, 定制报价远超套餐价]
    tool:
      - [cloud cabinet design software, 酷家乐定制模块]
      - [a cabinet hardware catalogue, 柜体五金手册]
      - [a laser distance meter, 激光测距仪]
  - code: landscape-architect
    title: [Landscape Architect, 景观设计师]
    aliases: [landscape designer, garden designer, 园林设计师, 景观设计, 庭院设计师]
    task:
      - [planning a residential courtyard landscape, 规划住宅中庭景观]
      - [designing planting for all seasons, 设计四季植物配置]
      - [shaping a rain garden, 设计雨水花园]
      - [detailing paving and garden walls, 绘制铺装和景墙详图]
    problem:
      - [too little soil over a basement roof, 地库顶板覆土不足]
      - [a fire lane cutting through a garden, 消防车道切断园林空间]
      - [a water feature too costly to maintain, 水景维护成本过高]
    tool:
      - [Lumion landscape scenes, Lumion景观场景]
      - [a planting schedule, 苗木表]
      - [a landscape grading plan, 景观竖向图]
  - code: urban-planner
    title: [Urban Planner, 城乡规划师]
    aliases: [town planner, urban designer, 城市规划师, 国土空间规划, 规划设计师]
    task:
      - [drafting a district zoning plan, 编制控制性详细规划]
      - [projecting demand for public facilities, 测算公共服务设施需求]
      - [consulting residents on a renewal plan, 就城市更新征询居民意见]
      - [preparing a village plan, 编制村庄规划]
    problem:
      - [a proposal crossing protected farmland, 方案占用永久基本农田]
      - [agencies with conflicting land data, 各部门用地数据不一致]
      - [a developer pushing for more density, 开发商要求提高开发强度]
    tool:
      - [GIS land suitability analysis, GIS用地适宜性分析]
      - [a land use classification standard, 用地分类标准]
      - [a plot control sheet, 地块图则]
  - code: lighting-designer
    title: [Lighting Designer, 照明设计师]
    aliases: [architectural lighting designer, 灯光设计师, 亮化设计师, 照明工程师]
    task:
      - [layering light in a hotel lobby, 设计酒店大堂灯光层次]
      - [lighting a facade at night, 设计建筑夜景照明]
      - [selecting beam angles and colour temperature, 选定灯具光束角和色温]
      - [aiming luminaires on site, 在现场调光对焦]
    problem:
      - [glare from downlights, 筒灯眩光严重]
      - [fittings flickering when dimmed, 现场灯光调暗后闪烁]
      - [facade light spilling into homes, 泛光照进居民家中]
    tool:
      - [DIALux, DIALux软件]
      - [a luminaire's photometric curve, 灯具配光曲线]
      - [a lux meter, 照度计]
  - code: architectural-visualizer
    title: [Architectural Visualizer, 建筑效果图设计师]
    aliases: [3D visualiser, rendering artist, 效果图表现师, 效果图绘图员, 建筑表现]
    task:
      - [modelling a building from CAD plans, 按CAD图纸建效果图模型]
      - [lighting a dusk exterior rendering, 给黄昏外景图布光]
      - [creating realistic stone and glass materials, 调制石材和玻璃材质]
      - [choosing camera views for a scheme, 为建筑方案选取视角]
    problem:
      - [noise in a final interior render, 室内成图噪点多]
      - [a design change hours before image delivery, 交图前几小时方案又改]
      - [a building scene too heavy to render, 建筑场景过大渲染崩溃]
    tool:
      - [3ds Max with Corona, 3ds Max和Corona]
      - [render passes in Photoshop, 效果图后期通道图]
      - [a cloud render farm for stills, 效果图云渲染平台]
  - code: hvac-design-engineer
    title: [HVAC Design Engineer, 暖通设计师]
    aliases: [mechanical building engineer, HVAC engineer, 暖通工程师, 空调设计师, 暖通设计]
    task:
      - [calculating a building's cooling load, 计算建筑空调冷负荷]
      - [choosing a heating and cooling source, 比选冷热源方案]
      - [designing smoke extraction, 设计防排烟系统]
      - [sizing a chilled water network, 做冷冻水管网水力计算]
    problem:
      - [an atrium that is hot upstairs and cold below, 中庭上热下冷]
      - [too little space for air shafts, 风井面积不够]
      - [chillers running at very low load, 冷机长期低负荷运行]
    tool:
      - [a psychrometric chart, 焓湿图]
      - [hourly load calculation software, 逐时负荷计算软件]
      - [a fan performance curve, 风机性能曲线]
  - code: building-electrical-designer
    title: [Building Electrical Designer, 建筑电气设计师]
    aliases: [electrical building services engineer, 建筑电气工程师, 强电设计, 电气施工图设计]
    task:
      - [calculating a building's electrical demand, 计算建筑用电负荷]
      - [laying out a building's switchroom, 布置楼内变配电室]
      - [designing emergency lighting, 设计应急照明系统]
      - [designing lightning protection for a building, 设计建筑防雷接地]
    problem:
      - [excess voltage drop on a long feeder, 长距离干线压降过大]
      - [breakers that do not discriminate, 上下级断路器无选择性]
      - [tenant loads added after design, 出图后商户用电量增加]
    tool:
      - [the demand factor method, 需要系数法]
      - [a cable ampacity table, 电缆载流量表]
      - [an electrical riser diagram, 竖向配电干线图]
  - code: plumbing-design-engineer
    title: [Plumbing Design Engineer, 建筑给排水设计师]
    aliases: [plumbing engineer, public health engineer, 给排水工程师, 给排水设计, 消防水设计]
    task:
      - [zoning water pressure in a tower, 划分高层给水分区]
      - [sizing a fire water tank, 计算消防水池容积]
      - [designing a hot water return loop, 设计热水循环系统]
      - [designing roof drainage, 设计屋面雨水系统]
    problem:
      - [weak water pressure on top floors, 顶层供水压力不足]
      - [a drain routed above a switchroom, 排水管经过配电室上方]
      - [trap seals being siphoned out, 存水弯水封被抽空]
    tool:
      - [the fixture unit method, 卫生器具当量法]
      - [a booster pump selection curve, 加压泵选型曲线]
      - [a sprinkler hydraulic calculation, 喷淋水力计算书]
  - code: facade-designer
    title: [Facade Designer, 幕墙设计师]
    aliases: [facade engineer, curtain wall designer, 幕墙设计, 幕墙工程师, 门窗设计师]
    task:
      - [checking mullions for wind load, 验算幕墙立柱抗风]
      - [selecting a facade glass build-up, 选定幕墙玻璃配置]
      - [panelising a curved facade, 划分曲面幕墙板块]
      - [detailing facade drainage paths, 设计幕墙排水构造]
    problem:
      - [a facade mock-up failing its performance test, 幕墙性能试验不通过]
      - [condensation on aluminium frames, 铝型材内侧结露]
      - [reflected glare from a glass facade, 玻璃幕墙反射光扰民]
    tool:
      - [the rainscreen principle, 雨幕原理]
      - [an aluminium extrusion die drawing, 铝型材开模图]
      - [THERM heat flow analysis, THERM热工分析]
  - code: green-building-consultant
    title: [Green Building Consultant, 绿色建筑咨询师]
    aliases: [sustainable design consultant, LEED consultant, 绿建工程师, 建筑节能工程师, 绿建咨询]
    task:
      - [planning credits for a green rating, 策划绿色建筑得分方案]
      - [modelling a building's annual energy use, 模拟建筑全年能耗]
      - [analysing indoor daylight, 分析室内自然采光]
      - [estimating a building's embodied carbon, 估算建筑隐含碳]
    problem:
      - [green features dropped to cut cost, 绿建措施因降本被取消]
      - [metered energy far above the model, 实际能耗远高于模拟值]
      - [missing evidence for a rating submission, 绿建申报缺少证明材料]
    tool:
      - [EnergyPlus, EnergyPlus软件]
      - [a LEED scorecard, LEED评分表]
      - [an outdoor wind simulation, 室外风环境模拟]
