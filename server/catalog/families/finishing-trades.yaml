family: finishing-trades
industry: construction
competencies: [professional_knowledge, attention_to_detail, problem_solving, customer_focus, planning]
keyTerms:
  en: [substrate, level, finish, measure, joint, moisture, adhesive, protection, sample, tolerance, drying, client, snag, material]
  zh: [基层, 找平, 收口, 尺寸, 接缝, 含水率, 粘结, 成品保护, 样板, 平整度, 干燥, 业主, 验收, 用料]
questions:
  - competency: professional_knowledge
    en: What must be true of the surface underneath before you start your work?
    zh: 基层要达到什么条件，你才会开始施工？
  - competency: professional_knowledge
    en: How do temperature and humidity affect the materials you use?
    zh: 温度和湿度对你用的材料有什么影响？
  - competency: professional_knowledge
    en: How do you tell good materials from poor ones in your trade?
    zh: 在你这一行，怎么分辨材料的好坏？
  - competency: attention_to_detail
    en: Which details show that a finish was done by a skilled hand?
    zh: 从哪些细节能看出一个装修师傅手艺好？
  - competency: attention_to_detail
    en: How do you protect finished surfaces while you work?
    zh: 施工时你怎么做好成品保护？
  - competency: attention_to_detail
    en: How do you inspect a room before you hand it over?
    zh: 交工之前，你会怎样检查一个房间？
  - competency: problem_solving
    en: What do you do when the walls and floors of an old home are far from true?
    zh: 老房子的墙和地面偏差很大，你会怎么处理？
  - competency: problem_solving
    en: A defect appears three months after you finished. How do you find the cause?
    zh: 完工三个月后出了毛病，你怎么查原因？
  - competency: problem_solving
    en: Tell me about an awkward corner or junction and how you finished it.
    zh: 讲一个很难收口的部位，你最后是怎么做的？
  - competency: customer_focus
    en: The owner wants a method that you know will not last. What do you say?
    zh: 业主坚持一种你知道不耐用的做法，你会怎么说？
  - competency: customer_focus
    en: How do you work in a home where people are still living?
    zh: 在有人居住的房子里施工，你会注意什么？
  - competency: customer_focus
    en: The client dislikes the result although it matches the sample. What do you do?
    zh: 效果和样板一致，业主却不满意，你会怎么办？
  - competency: planning
    en: How do you estimate the materials and days that a job needs?
    zh: 你怎么估算一个活需要多少材料、多少工时？
  - competency: planning
    en: Which trades must come before and after yours, and why?
    zh: 哪些工序要排在你前面，哪些要在后面？为什么？
  - competency: planning
    en: The move-in date is brought forward by a week. How do you rearrange your work?
    zh: 入住日期提前了一周，你怎么重新安排施工？
positions:
  - code: tiler
    title: [Tiler, 贴砖工]
    aliases: [tile setter, tile installer, 瓷砖工, 贴砖师傅, 泥水工, 瓦工, 泥工, 贴瓷砖]
    task:
      - [planning a bathroom tile layout, 给卫生间排砖]
      - [laying large-format porcelain slabs, 铺贴大规格岩板]
      - [forming a fall to a floor drain, 给地漏找坡]
      - [mitring tiles at an outside corner, 处理瓷砖海棠角]
    problem:
      - [hollow-sounding wall tiles, 墙砖空鼓]
      - [lippage between floor tiles, 相邻地砖高低不平]
      - [a batch of bowed tiles, 整批瓷砖翘曲]
    tool:
      - [a manual tile cutter, 手动瓷砖推刀]
      - [tile levelling clips, 瓷砖找平器]
      - [a notched trowel, 齿形刮板]
  - code: house-painter
    title: [House Painter, 建筑油漆工]
    aliases: [painter and decorator, painter, decorator, painting contractor, 油工, 刮腻子, 刷墙师傅, 大白工]
    task:
      - [skimming and sanding walls for paint, 批刮打磨墙面腻子]
      - [spraying emulsion in a room, 喷涂室内乳胶漆]
      - [cutting in between two colours, 处理墙面分色线]
      - [repainting old woodwork, 翻新旧木作漆面]
    problem:
      - [paint peeling from a wall, 墙面漆起皮]
      - [roller marks showing in side light, 侧光下滚筒印明显]
      - [a touch-up that does not match, 补漆后有色差]
    tool:
      - [an airless paint sprayer, 无气喷涂机]
      - [a dust-free wall sander, 无尘墙面打磨机]
      - [a paint colour fan deck, 涂料色卡]
  - code: plasterer
    title: [Plasterer, 抹灰工]
    aliases: [renderer, stucco mason, skimmer, 粉刷工, 抹灰师傅, 批荡工]
    task:
      - [setting plaster screeds on a wall, 打灰饼冲筋]
      - [rendering an outside wall, 给外墙抹灰]
      - [squaring up window reveals, 抹窗洞口阴阳角]
      - [applying gypsum plaster by machine, 机喷石膏砂浆]
    problem:
      - [plaster debonding from concrete, 抹灰层与混凝土脱开]
      - [cracks where blockwork meets a beam, 墙梁交接处抹灰开裂]
      - [plaster setting too fast, 灰浆凝结过快]
    tool:
      - [a hawk and trowel, 托灰板和抹子]
      - [a feather edge, 铝合金刮杠]
      - [plaster corner beads, 抹灰护角条]
  - code: finish-carpenter
    title: [Finish Carpenter, 装修木工]
    aliases: [carpenter, joiner, chippy, woodworker, shopfitter, 木工, 木工师傅, 木匠, 装修工人]
    task:
      - [building a fitted cupboard on site, 现场打制柜体]
      - [installing timber wall panelling, 安装木饰面护墙板]
      - [scribing trim to an uneven wall, 顺着不平的墙面修配线条]
      - [fitting a timber stair handrail, 安装木楼梯扶手]
    problem:
      - [mitre joints opening up, 木线条拼角开缝]
      - [veneer lifting from a panel, 饰面板木皮起泡]
      - [timber warping after delivery, 木料进场后变形]
    tool:
      - [a sliding mitre saw, 推拉式斜切锯]
      - [a trim router, 木工修边机]
      - [a brad nailer, 气动直钉枪]
  - code: drywall-and-ceiling-installer
    title: [Drywall and Ceiling Installer, 吊顶隔墙工]
    aliases: [drywaller, ceiling fixer, dryliner, 吊顶工, 轻钢龙骨工, 集成吊顶安装]
    task:
      - [framing a metal stud partition, 安装轻钢龙骨隔墙]
      - [levelling a suspended ceiling grid, 调平吊顶龙骨]
      - [taping plasterboard joints, 处理石膏板接缝]
      - [forming a ceiling light cove, 制作吊顶灯槽]
    problem:
      - [cracks at plasterboard ceiling corners, 吊顶转角开裂]
      - [ducts blocking the ceiling hangers, 风管挡住吊杆位置]
      - [a ceiling sagging in the middle, 吊顶中部下垂]
    tool:
      - [a drywall screw gun, 石膏板螺丝枪]
      - [a plasterboard lift, 石膏板升降机]
      - [a cross-line laser level, 激光水平仪]
  - code: floor-layer
    title: [Floor Layer, 地板安装工]
    aliases: [flooring installer, carpet fitter, 铺地板, 地板师傅, 地毯铺装工]
    task:
      - [laying herringbone wood flooring, 铺装人字拼地板]
      - [welding sheet vinyl seams, 焊接塑胶地板接缝]
      - [stretching a fitted carpet, 拉伸铺设满铺地毯]
      - [laying boards over underfloor heating, 在地暖上铺地板]
    problem:
      - [floorboards buckling in humid weather, 地板受潮起拱]
      - [a new floor that squeaks, 新地板踩上去有异响]
      - [a height difference at a doorway, 门口两侧地面有高差]
    tool:
      - [a subfloor moisture meter, 地面含水率测试仪]
      - [a tapping block and pull bar, 敲击块和回力钩]
      - [a carpet knee kicker, 地毯膝撑]
  - code: door-and-window-installer
    title: [Door and Window Installer, 门窗安装工]
    aliases: [window fitter, door fitter, glazier, 门窗师傅, 木门安装, 封阳台]
    task:
      - [measuring openings for new windows, 测量门窗洞口]
      - [fixing an aluminium window frame, 固定断桥铝窗框]
      - [hanging an interior door, 安装室内套装门]
      - [sealing around a window frame, 给窗框塞缝打胶]
    problem:
      - [rain seeping in at a window sill, 窗台处渗雨水]
      - [a door that swings shut by itself, 门扇自开自关]
      - [a frame made too large for the opening, 窗框做得比洞口大]
    tool:
      - [inflatable fitting wedges, 门窗定位气囊]
      - [a hinge mortising jig, 合页开槽模具]
      - [an expanding foam gun, 发泡胶枪]
  - code: cabinet-installer
    title: [Cabinet Installer, 全屋定制安装工]
    aliases: [kitchen fitter, furniture installer, 家具安装师傅, 橱柜安装, 衣柜安装]
    task:
      - [levelling a run of kitchen base units, 调平整排橱柜地柜]
      - [hanging kitchen wall units, 固定厨房吊柜]
      - [aligning tall wardrobe doors, 调整通顶衣柜门缝]
      - [cutting a worktop for a sink, 给台面开水槽孔]
    problem:
      - [a panel missing from a cabinet order, 定制柜少发板件]
      - [a hidden pipe behind a fixing point, 打孔固定柜体时发现暗管]
      - [a drawer that hits the door frame, 抽屉拉出时碰门套]
    tool:
      - [a cabinet assembly drawing, 柜体安装图]
      - [concealed cabinet hinges, 柜门隐藏式铰链]
      - [a dust-free track saw, 无尘导轨锯]
  - code: wallpaper-hanger
    title: [Wallpaper Hanger, 墙纸墙布工]
    aliases: [paperhanger, wallcovering installer, 贴壁纸, 墙布师傅, 裱糊工]
    task:
      - [matching a wallpaper pattern, 给墙纸对花]
      - [hanging seamless wall fabric, 铺贴无缝墙布]
      - [priming a wall for wallpaper, 涂刷墙纸基膜]
      - [stripping old wallcovering, 铲除旧墙纸]
    problem:
      - [wallpaper seams curling, 墙纸接缝翘边]
      - [paste staining through fabric, 墙布透胶]
      - [mould behind wallpaper, 墙纸背面发霉]
    tool:
      - [a wallpaper pasting machine, 墙纸上胶机]
      - [a seam roller, 接缝压辊]
      - [a wall fabric steam iron, 墙布热烫机]
  - code: tile-grouter
    title: [Tile Grouter, 美缝师]
    aliases: [grout specialist, caulker, 美缝工, 美缝师傅, 瓷砖美缝]
    task:
      - [cleaning out tile joints, 清理瓷砖缝隙]
      - [applying two-part epoxy grout, 打注双组分美缝剂]
      - [choosing a grout colour with the owner, 帮业主选配美缝颜色]
      - [trimming off cured grout, 铲除美缝余料]
    problem:
      - [epoxy grout that will not cure, 美缝剂不固化]
      - [grout residue stuck to textured tiles, 余料粘在仿古砖上]
      - [grout lines turning yellow, 美缝发黄]
    tool:
      - [a twin-cartridge grout gun, 双管美缝胶枪]
      - [a grout pressing ball, 压缝球]
      - [tile masking wax, 美缝蜡]
  - code: resin-flooring-applicator
    title: [Resin Flooring Applicator, 地坪工]
    aliases: [epoxy floor installer, concrete polisher, 环氧地坪工, 地坪漆施工, 固化地坪]
    task:
      - [grinding a slab before coating, 打磨地坪基面]
      - [pouring self-levelling epoxy, 镘涂环氧自流平]
      - [polishing a densified concrete floor, 抛光固化地坪]
      - [laying an antistatic floor, 施工防静电地坪]
    problem:
      - [pinholes in a resin topcoat, 地坪面漆出现针孔]
      - [oil soaked into an old slab, 旧地面渗有油污]
      - [resin hardening in the bucket, 地坪漆在桶里提前固化]
    tool:
      - [a planetary floor grinder, 地坪研磨机]
      - [a spiked roller, 消泡滚筒]
      - [a floor shot blaster, 地面抛丸机]
  - code: sign-installer
    title: [Sign Installer, 广告标识安装工]
    aliases: [sign fitter, signage installer, 广告安装工, 招牌安装, 广告制作安装]
    task:
      - [mounting a shopfront sign, 安装门头招牌]
      - [positioning illuminated letters, 定位安装发光字]
      - [applying large vinyl graphics, 张贴大幅写真画面]
      - [tensioning a billboard banner, 绷装户外喷绘布]
    problem:
      - [a wall too weak for a sign, 墙体承受不住招牌]
      - [part of a lit sign going dark, 发光字局部不亮]
      - [bubbles trapped under window vinyl, 玻璃贴膜夹气泡]
    tool:
      - [a full-size letter template, 等大字模图纸]
      - [chemical anchor bolts, 化学锚栓]
      - [a weatherproof LED power supply, 防雨开关电源]
  - code: curtain-and-blind-installer
    title: [Curtain and Blind Installer, 窗帘安装工]
    aliases: [blind fitter, drapery installer, 窗帘师傅, 窗帘安装, 晾衣架安装]
    task:
      - [measuring a bay window for curtains, 给飘窗量窗帘尺寸]
      - [fixing a ceiling curtain track, 安装顶装窗帘轨道]
      - [setting limits on a motorised blind, 设定电动卷帘行程]
      - [dressing curtain pleats, 整理窗帘褶皱]
    problem:
      - [a track pulling out of plasterboard, 轨道从石膏板上脱落]
      - [light leaking around blackout curtains, 遮光帘四周漏光]
      - [curtains dragging on the floor, 窗帘过长拖地]
    tool:
      - [a hammer drill with a dust cup, 带接灰碗的冲击钻]
      - [hollow-wall toggle fixings, 空心墙膨胀栓]
      - [a curtain track bender, 窗帘弯轨器]
  - code: heritage-building-restorer
    title: [Heritage Building Restorer, 古建筑修缮工]
    aliases: [conservation carpenter, heritage craftsperson, 古建工, 古建木工, 古建修复]
    task:
      - [splicing a decayed timber column, 墩接糟朽木柱]
      - [numbering historic parts before removal, 给拆卸的古建构件编号]
      - [repointing old brickwork with lime, 用灰浆修补古砖墙]
      - [repairing a loose mortise and tenon, 修复松脱的榫卯]
    problem:
      - [termite damage inside an old beam, 老梁内部被白蚁蛀空]
      - [original painting found under later coats, 后刷漆层下发现原有彩画]
      - [no source for matching historic tiles, 找不到同规格的老瓦]
    tool:
      - [a carpenter's ink line, 墨斗]
      - [the principle of minimal intervention, 最小干预原则]
      - [a building defect survey drawing, 残损现状勘察图]
