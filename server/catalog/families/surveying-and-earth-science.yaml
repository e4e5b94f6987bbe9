family: surveying-and-earth-science
industry: science
competencies: [professional_knowledge, attention_to_detail, problem_solving, adaptability, teamwork]
keyTerms:
  en: [fieldwork, observation, accuracy, coordinates, data, instrument, calibration, map, model, interpretation, error, validation, safety, report]
  zh: [外业, 观测, 精度, 坐标, 数据, 仪器, 校验, 成图, 模型, 解译, 误差, 验证, 安全, 成果]
questions:
  - competency: professional_knowledge
    en: How do you decide what accuracy and coverage a job needs?
    zh: 你怎样确定一项任务需要的精度和覆盖范围？
  - competency: professional_knowledge
    en: What are the main sources of error in your data, and how do you limit them?
    zh: 你的数据主要有哪些误差来源？你怎样控制？
  - competency: professional_knowledge
    en: How do you draw conclusions about places that you could not observe directly?
    zh: 对于无法直接观测的区域，你怎样作出推断？
  - competency: attention_to_detail
    en: How do you check that data is complete before you move on?
    zh: 进入下一步之前，你怎样确认数据完整？
  - competency: attention_to_detail
    en: How do you keep units and reference systems consistent across sources?
    zh: 资料来源不同时，你怎样保证单位和基准一致？
  - competency: attention_to_detail
    en: What do you review before you hand over your results?
    zh: 提交成果之前，你会检查哪些内容？
  - competency: problem_solving
    en: New observations conflict with the historical record. How do you resolve it?
    zh: 新的观测与历史资料矛盾，你会怎样查证？
  - competency: problem_solving
    en: You find a gap in data that cannot be collected again. What do you do?
    zh: 数据有缺失又无法重新采集，你会怎么办？
  - competency: problem_solving
    en: Tell me about an anomaly that you traced to its real cause.
    zh: 请讲一次你查清数据异常真正原因的经历。
  - competency: adaptability
    en: Bad weather disrupts the observations that you depend on. How do you adjust?
    zh: 恶劣天气打乱了你所需的观测，你会怎样调整？
  - competency: adaptability
    en: An instrument fails far from any support. How do you keep the work going?
    zh: 仪器在偏远地点出了故障，你怎样让工作继续？
  - competency: adaptability
    en: An emergency calls for results in hours instead of days. How do you deliver?
    zh: 应急任务要求几小时内拿出成果，你会怎么做？
  - competency: teamwork
    en: How do you keep field staff and office analysts working well together?
    zh: 你怎样让外业和内业人员配合顺畅？
  - competency: teamwork
    en: A teammate wants to take a safety risk to finish on time. What do you do?
    zh: 队友为了赶进度想冒险作业，你会怎么做？
  - competency: teamwork
    en: You and a colleague read the same data differently. How do you settle it?
    zh: 你和同事对同一份资料的解释不同，怎样达成一致？
positions:
  - code: land-surveyor
    title: [Land Surveyor, 测绘工程师]
    aliases: [surveyor, geomatics engineer, topographic surveyor, 测绘员, 地形测量员, 测绘技术员]
    task:
      - [establishing a survey control network, 布设测量控制网]
      - [surveying a topographic map, 测绘地形图]
      - [running a levelling line, 施测水准路线]
      - [transforming between coordinate systems, 转换坐标系]
    problem:
      - [a traverse that does not close, 导线闭合差超限]
      - [a lost satellite fix under trees, 林下卫星信号无法固定]
      - [a destroyed control point, 已知控制点被破坏]
    tool:
      - [an RTK receiver, RTK接收机]
      - [a digital level, 电子水准仪]
      - [least squares adjustment software, 测量平差软件]
  - code: cadastral-surveyor
    title: [Cadastral Surveyor, 不动产测绘员]
    aliases: [boundary surveyor, property surveyor, 地籍测量员, 房产测绘员, 土地确权员]
    task:
      - [confirming boundaries with neighbouring owners, 组织相邻权利人指界]
      - [measuring a building's floor area, 实测房屋建筑面积]
      - [apportioning shared floor area, 分摊共有建筑面积]
      - [subdividing a land parcel, 办理宗地分割测量]
    problem:
      - [neighbours disputing a boundary, 邻里对界址有争议]
      - [a measured area differing from the deed, 实测面积与证载不符]
      - [overlapping parcels in the register, 登记的宗地互相重叠]
    tool:
      - [a cadastral map, 地籍图]
      - [a handheld laser distance meter, 手持激光测距仪]
      - [a title investigation form, 权属调查表]
  - code: gis-analyst
    title: [GIS Analyst, 地理信息工程师]
    aliases: [GIS specialist, geospatial analyst, GIS工程师, GIS数据处理员, 地理信息系统]
    task:
      - [building a spatial database, 建立空间数据库]
      - [running a site suitability analysis, 做选址适宜性分析]
      - [geocoding a list of addresses, 对地址做地理编码]
      - [publishing a web map service, 发布地图服务]
    problem:
      - [layers that do not line up, 图层叠加后错位]
      - [thousands of topology errors, 数据有大量拓扑错误]
      - [attributes lost in format conversion, 格式转换后属性丢失]
    tool:
      - [ArcGIS Pro, ArcGIS Pro软件]
      - [PostGIS, PostGIS数据库]
      - [an FME workspace, FME数据转换模板]
  - code: remote-sensing-analyst
    title: [Remote Sensing Analyst, 遥感工程师]
    aliases: [earth observation scientist, satellite imagery analyst, 遥感解译员, 遥感数据处理, 遥感分析师]
    task:
      - [classifying land cover from imagery, 用影像做土地覆盖分类]
      - [applying atmospheric correction, 对影像做大气校正]
      - [detecting change between two images, 对两期影像做变化检测]
      - [validating a classification on the ground, 实地验证解译结果]
    problem:
      - [persistent cloud over the study area, 研究区长期被云遮挡]
      - [different surfaces with the same spectrum, 不同地物光谱相同]
      - [visible seams in an image mosaic, 影像镶嵌接缝明显]
    tool:
      - [ENVI, ENVI软件]
      - [a vegetation index, 植被指数]
      - [radar interferometry, 雷达干涉测量]
  - code: aerial-survey-technician
    title: [Aerial Survey Technician, 航测工程师]
    aliases: [photogrammetrist, drone surveyor, 无人机航测员, 摄影测量员, 航测内业]
    task:
      - [planning mapping flight lines, 规划航摄航线]
      - [placing ground control targets, 布设像控点]
      - [running aerial triangulation, 做空中三角测量]
      - [filtering ground points from lidar, 从激光点云中提取地面点]
    problem:
      - [too little overlap between photos, 航片重叠度不足]
      - [holes in a 3D model over water, 实景模型水面出现空洞]
      - [airspace restrictions over a survey area, 测区空域受限]
    tool:
      - [an oblique mapping camera, 倾斜摄影相机]
      - [an airborne laser scanner, 机载激光雷达]
      - [Pix4D, Pix4D软件]
  - code: cartographer
    title: [Cartographer, 地图制图员]
    aliases: [map maker, map editor, 地图编辑, 地图数据员, 制图工程师]
    task:
      - [generalising a map to a smaller scale, 对地图做制图综合]
      - [designing map symbols, 设计地图符号]
      - [choosing a map projection, 选择地图投影]
      - [updating a road map, 更新道路地图数据]
    problem:
      - [place labels crowding each other, 地名注记互相压盖]
      - [features mismatched across map sheets, 相邻图幅接边不一致]
      - [a map rejected in official review, 地图送审未通过]
    tool:
      - [topographic symbol specifications, 地形图图式]
      - [a gazetteer, 地名数据库]
      - [QGIS print layouts, QGIS制图布局]
  - code: hydrographic-surveyor
    title: [Hydrographic Surveyor, 海洋测绘工程师]
    aliases: [seabed surveyor, bathymetric surveyor, 水下地形测量员, 航道测量员, 海测工程师]
    task:
      - [surveying channel depths, 测量航道水深]
      - [applying tide corrections to soundings, 对水深做潮位改正]
      - [running a sonar patch test, 校准多波束安装偏差]
      - [calculating dredged volumes, 计算疏浚方量]
    problem:
      - [cross lines disagreeing on depth, 主测线与检查线水深不符]
      - [fishing nets blocking survey lines, 渔网挡住测线]
      - [a suspected uncharted obstruction, 发现疑似未标注的碍航物]
    tool:
      - [a multibeam echo sounder, 多波束测深仪]
      - [a side-scan sonar, 侧扫声呐]
      - [a sound velocity profiler, 声速剖面仪]
  - code: geologist
    title: [Geologist, 地质调查工程师]
    aliases: [field geologist, survey geologist, 地质员, 地质学家, 区域地质调查]
    task:
      - [mapping rock units in the field, 开展野外地质填图]
      - [measuring a stratigraphic section, 实测地层剖面]
      - [identifying rocks in thin section, 鉴定岩石薄片]
      - [reconstructing a region's structural history, 恢复区域构造演化史]
    problem:
      - [few outcrops under thick cover, 覆盖区露头稀少]
      - [a rock age that contradicts field relations, 测年结果与野外关系矛盾]
      - [an ambiguous contact between formations, 地层接触关系不清]
    tool:
      - [a geological compass, 地质罗盘]
      - [a polarising microscope, 偏光显微镜]
      - [a geological field notebook, 野外地质记录簿]
  - code: geophysicist
    title: [Geophysicist, 物探工程师]
    aliases: [geophysical surveyor, geophysics technician, 物探员, 地球物理工程师, 管线探测员]
    task:
      - [laying out a resistivity survey, 布设高密度电法测线]
      - [inverting geophysical data, 反演物探数据]
      - [locating buried pipes, 探测地下管线]
      - [choosing a method to find cavities, 选择探测空洞的物探方法]
    problem:
      - [power lines swamping the readings, 高压线干扰物探信号]
      - [drilling that contradicts an anomaly, 钻孔验证与物探异常不符]
      - [poor electrode contact in dry ground, 干燥地面电极接地不良]
    tool:
      - [ground-penetrating radar, 探地雷达]
      - [a proton magnetometer, 质子磁力仪]
      - [a gravimeter, 重力仪]
  - code: hydrogeologist
    title: [Hydrogeologist, 水文地质工程师]
    aliases: [groundwater scientist, groundwater engineer, 水工环工程师, 地下水工程师, 水文地质员]
    task:
      - [running an aquifer pumping test, 做含水层抽水试验]
      - [siting a water supply well, 确定供水井位]
      - [mapping groundwater flow, 绘制地下水流场]
      - [estimating sustainable groundwater yield, 评价地下水可开采量]
    problem:
      - [a new well yielding too little, 新井出水量不足]
      - [a steadily falling water table, 地下水位持续下降]
      - [seawater entering an aquifer, 海水入侵含水层]
    tool:
      - [MODFLOW, MODFLOW软件]
      - [a groundwater level logger, 地下水位自记仪]
      - [a tracer test, 示踪试验]
  - code: hydrologist
    title: [Hydrologist, 水文工程师]
    aliases: [hydrometric technician, flood forecaster, 水文勘测工, 水文员, 水文预报员]
    task:
      - [gauging river discharge, 测验河道流量]
      - [forecasting a flood peak, 预报洪峰]
      - [estimating a design flood, 推求设计洪水]
      - [sampling suspended sediment, 测验悬移质泥沙]
    problem:
      - [a river gauge washed away in a flood, 水位计被洪水冲毁]
      - [a riverbed shifting at the gauging section, 测验断面冲淤变化大]
      - [a catchment with no flow records, 流域缺少实测流量资料]
    tool:
      - [an acoustic Doppler current profiler, 声学多普勒流速剖面仪]
      - [a stage-discharge curve, 水位流量关系曲线]
      - [a rainfall-runoff model, 降雨径流模型]
  - code: meteorologist
    title: [Meteorologist, 气象预报员]
    aliases: [weather forecaster, atmospheric scientist, 天气预报员, 气象工程师, 气象员]
    task:
      - [forecasting heavy rain, 预报暴雨落区]
      - [issuing a severe storm warning, 发布强对流预警]
      - [analysing a synoptic chart, 分析天气形势图]
      - [briefing officials on a typhoon, 向决策部门汇报台风动向]
    problem:
      - [weather models disagreeing, 各家数值模式分歧很大]
      - [a damaging storm that was not forecast, 灾害性天气漏报]
      - [public criticism after a false alarm, 预警空报引来公众质疑]
    tool:
      - [Doppler weather radar, 多普勒天气雷达]
      - [an ensemble forecast, 集合预报产品]
      - [an upper-air sounding diagram, 探空曲线图]
  - code: oceanographer
    title: [Oceanographer, 海洋调查研究员]
    aliases: [marine scientist, ocean researcher, 海洋学家, 海洋调查员, 海洋观测员]
    task:
      - [planning stations for a research cruise, 设计科考航次站位]
      - [deploying an ocean mooring, 布放海洋潜标]
      - [identifying water masses, 分析海洋水团]
      - [coring seabed sediment, 采集海底沉积物柱样]
    problem:
      - [a mooring that fails to surface, 潜标释放后不上浮]
      - [marine growth fouling sensors, 传感器被海洋生物附着]
      - [rough seas cutting a cruise short, 海况恶劣导致航次缩短]
    tool:
      - [a CTD profiler, 温盐深剖面仪]
      - [Argo float data, Argo浮标数据]
      - [an ocean circulation model, 海洋环流模式]
  - code: seismologist
    title: [Seismologist, 地震监测工程师]
    aliases: [earthquake analyst, seismic network operator, 地震监测员, 地震研究员, 地震台工作人员]
    task:
      - [locating an earthquake, 测定地震震中]
      - [determining a quake's magnitude, 测定地震震级]
      - [choosing a seismic station site, 勘选地震台址]
      - [assessing an aftershock sequence, 研判余震序列]
    problem:
      - [a quarry blast mistaken for an earthquake, 爆破被误判为地震]
      - [seismic stations dropping offline, 多个地震台站信号中断]
      - [a rumour predicting an earthquake, 社会上流传地震谣言]
    tool:
      - [a broadband seismometer, 宽频带地震计]
      - [a focal mechanism solution, 震源机制解]
      - [an earthquake catalogue, 地震目录]
  - code: geohazard-engineer
    title: [Geohazard Engineer, 地质灾害防治工程师]
    aliases: [landslide specialist, geological hazard assessor, 地灾工程师, 地灾评估员, 地灾监测员]
    task:
      - [surveying a suspected landslide, 调查滑坡隐患点]
      - [assessing debris flow risk, 评估泥石流危险性]
      - [setting rainfall warning thresholds, 设定地灾降雨预警阈值]
      - [choosing protection against rockfall, 选择危岩防治措施]
    problem:
      - [slope cracks widening after rain, 雨后坡体裂缝加宽]
      - [villagers refusing to leave a hazard zone, 隐患点村民不愿撤离]
      - [repeated false alarms from slope sensors, 边坡监测设备频繁误报]
    tool:
      - [a borehole inclinometer, 钻孔测斜仪]
      - [a ground crack meter, 地表裂缝计]
      - [a landslide susceptibility map, 地质灾害易发性分区图]
