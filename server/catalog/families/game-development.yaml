family: game-development
industry: internet
competencies: [professional_knowledge, customer_focus, teamwork, problem_solving, adaptability]
keyTerms:
  en: [player, gameplay, prototype, iteration, feedback, balance, engine, performance, milestone, pipeline, experience, playtest, version, retention]
  zh: [玩家, 玩法, 原型, 迭代, 反馈, 平衡, 引擎, 性能, 里程碑, 管线, 体验, 测试, 版本, 留存]
questions:
  - competency: professional_knowledge
    en: Choose a game you know deeply. What does it do best in your discipline?
    zh: 选一款你玩得很深的游戏，从你的专业角度看它最出色的是什么？
  - competency: professional_knowledge
    en: How does your work change between prototype, production and live service?
    zh: 在原型期、量产期和上线运营期，你的工作有什么不同？
  - competency: professional_knowledge
    en: How does making a game for phones differ from PC or console in your role?
    zh: 就你的岗位而言，做手游和做端游、主机游戏有什么区别？
  - competency: customer_focus
    en: How do you keep your own taste from overriding what players want?
    zh: 你怎么避免用个人喜好代替玩家的需求？
  - competency: customer_focus
    en: Players are angry about an update you worked on. How do you read their feedback?
    zh: 玩家对你参与的更新很不满，你怎么看待这些反馈？
  - competency: customer_focus
    en: How does your work help a new player through the first ten minutes?
    zh: 你的工作怎样帮助新玩家顺利度过前十分钟？
  - competency: teamwork
    en: Design, art and programming each want something different. How do you help settle it?
    zh: 策划、美术和程序各有各的想法，你怎么推动达成一致？
  - competency: teamwork
    en: How do you hand over your work so that the next discipline can use it?
    zh: 你怎么交付自己的成果，让下一个环节能顺利接手？
  - competency: teamwork
    en: How do you tell a teammate that their work is not right for the game?
    zh: 同事的产出不适合这款游戏，你会怎么跟他说？
  - competency: problem_solving
    en: A feature works as specified but is not fun. How do you help find out why?
    zh: 某个功能完全按方案做出来了却不好玩，你会怎么帮忙找原因？
  - competency: problem_solving
    en: Tell me about a technical limit that forced you to find a better solution.
    zh: 请讲一次技术限制逼着你找到更好方案的经历。
  - competency: problem_solving
    en: A serious flaw turns up the night before an update. What do you do?
    zh: 版本更新前一晚发现严重问题，你会怎么做？
  - competency: adaptability
    en: Something you spent months on is cut from the game. How do you respond?
    zh: 你做了几个月的内容被砍掉了，你会怎么面对？
  - competency: adaptability
    en: How would you get started on a genre that you do not play?
    zh: 要做一个你平时不玩的游戏品类，你会怎么入手？
  - competency: adaptability
    en: The milestone moves up by three weeks. How do you protect quality?
    zh: 里程碑提前了三周，你怎么守住品质？
positions:
  - code: unity-developer
    title: [Unity Developer, Unity开发工程师]
    aliases: [Unity programmer, game developer, U3D, Unity3D, 游戏开发, 游戏客户端]
    task:
      - [organising asset bundles for hot updates, 规划热更新资源包]
      - [reducing draw calls in a game interface, 降低游戏界面的DrawCall]
      - [implementing a character skill system, 实现角色技能系统]
      - [loading scenes without a visible pause, 实现场景的无感加载]
    problem:
      - [garbage collection spikes during combat, 战斗中GC造成卡顿]
      - [a mobile game overheating the phone, 手游运行时手机严重发热]
      - [assets staying in memory after a scene change, 切换场景后资源没有释放]
    tool:
      - [the Unity Profiler, Unity性能分析器]
      - [object pooling, 对象池]
      - [Lua scripting, Lua脚本]
  - code: unreal-developer
    title: [Unreal Developer, 虚幻引擎开发工程师]
    aliases: [Unreal Engine programmer, gameplay programmer, UE5, UE4开发, UE开发]
    task:
      - [replicating character actions over the network, 同步角色的网络行为]
      - [streaming a large open world, 实现大世界的流式加载]
      - [programming enemy behaviour trees, 编写敌人的行为树]
      - [exposing C++ systems to designers, 把C++功能开放给策划使用]
    problem:
      - [a packaged build behaving unlike the editor, 打包后表现与编辑器不一致]
      - [a character snapping back after server correction, 角色移动被服务器拉回]
      - [an engine upgrade breaking custom changes, 引擎升级与自有改动冲突]
    tool:
      - [Blueprint visual scripting, 蓝图可视化脚本]
      - [the Gameplay Ability System, GAS技能框架]
      - [Unreal Insights, Unreal Insights分析工具]
  - code: game-server-developer
    title: [Game Server Developer, 游戏服务端工程师]
    aliases: [game backend engineer, multiplayer programmer, 游戏服务器开发, 游戏后端, 游戏服务端]
    task:
      - [implementing lockstep battle synchronisation, 实现战斗的帧同步]
      - [building a matchmaking service, 开发玩家匹配服务]
      - [merging two game servers, 执行游戏合服]
      - [restoring a player's session after disconnection, 实现玩家断线重连]
    problem:
      - [an item duplication exploit, 玩家利用漏洞复制道具]
      - [login queues collapsing on launch day, 开服当天登录排队崩溃]
      - [player progress lost after a server crash, 宕机导致玩家数据回档]
    tool:
      - [area-of-interest management, AOI视野管理]
      - [simulated player bots, 压测机器人]
      - [the actor concurrency model, Actor并发模型]
  - code: graphics-programmer
    title: [Graphics Programmer, 图形渲染工程师]
    aliases: [rendering engineer, game engine developer, 引擎开发, 图形学工程师, 渲染工程师]
    task:
      - [implementing real-time shadows, 实现实时阴影]
      - [culling hidden objects in a dense scene, 剔除复杂场景中的不可见物体]
      - [reducing bandwidth on a mobile GPU, 降低移动GPU的带宽消耗]
      - [adding global illumination to a renderer, 为渲染器加入全局光照]
    problem:
      - [stutter from shader compilation, 着色器编译引起卡顿]
      - [ghosting from temporal anti-aliasing, 时域抗锯齿产生残影]
      - [a rendering glitch on one GPU driver, 特定显卡驱动下渲染异常]
    tool:
      - [RenderDoc frame captures, RenderDoc截帧工具]
      - [the Vulkan API, Vulkan图形接口]
      - [compute shaders, 计算着色器]
  - code: game-designer
    title: [Game Designer, 游戏策划]
    aliases: [game systems designer, gameplay designer, 系统策划, 玩法策划, 执行策划]
    task:
      - [designing a core gameplay loop, 设计核心玩法循环]
      - [specifying a character progression system, 撰写角色养成系统策划案]
      - [designing a new player tutorial, 设计游戏新手引导]
      - [designing guild and social features, 设计公会与社交玩法]
    problem:
      - [daily quests feeling like a chore, 日常任务让玩家觉得是负担]
      - [players finishing content far too quickly, 玩家消耗内容的速度过快]
      - [a new mode making old systems pointless, 新玩法让旧系统失去意义]
    tool:
      - [a game design document, 游戏策划文档]
      - [game configuration tables, 游戏配置表]
      - [the MDA framework, MDA设计框架]
  - code: game-economy-designer
    title: [Game Economy Designer, 数值策划]
    aliases: [game balance designer, numerical designer, 游戏数值, 经济系统策划, 数值设计]
    task:
      - [building a combat damage formula, 设计战斗伤害公式]
      - [pacing a character's growth curve, 规划角色成长曲线]
      - [balancing currency sources and sinks, 平衡货币的产出与消耗]
      - [setting drop rates and pity rules, 设定掉落概率与保底]
    problem:
      - [runaway inflation in a game economy, 游戏内货币严重通胀]
      - [one class dominating every match, 某个职业强度一家独大]
      - [free players falling hopelessly behind, 免费玩家与付费玩家差距过大]
    tool:
      - [Monte Carlo battle simulation, 蒙特卡洛战斗模拟]
      - [an attribute value model, 属性价值模型]
      - [win rate and pick rate data, 胜率与出场率数据]
  - code: level-designer
    title: [Level Designer, 关卡策划]
    aliases: [level design, world designer, combat designer, 关卡设计师, 战斗策划, 地图策划]
    task:
      - [blocking out a new level, 搭建新关卡的白盒]
      - [guiding players without on-screen markers, 用场景引导玩家前进]
      - [designing a multi-phase boss fight, 设计多阶段首领战]
      - [pacing tension and rest in a level, 安排关卡的张弛节奏]
    problem:
      - [most players quitting at the same level, 大量玩家卡在同一关流失]
      - [a shortcut that skips the main encounter, 玩家抄近路跳过核心战斗]
      - [final art obscuring the intended route, 美术替换后路线变得难认]
    tool:
      - [a level editor, 关卡编辑器]
      - [player death heat maps, 玩家死亡热力图]
      - [character movement metrics, 角色移动尺度规范]
  - code: narrative-designer
    title: [Narrative Designer, 游戏文案策划]
    aliases: [game writer, quest designer, 剧情策划, 游戏编剧, 世界观策划]
    task:
      - [building the lore of a game world, 构建游戏世界观]
      - [writing branching dialogue, 编写分支对话]
      - [giving a playable character a distinct voice, 塑造可玩角色的人设]
      - [telling a story through quests, 用任务流程讲述剧情]
    problem:
      - [players skipping every cutscene, 玩家总是跳过剧情]
      - [a new chapter contradicting established lore, 新剧情与既有设定冲突]
      - [a cut level leaving a plot hole, 关卡被砍导致剧情断裂]
    tool:
      - [a story bible, 世界观设定集]
      - [a dialogue tree editor, 对话树编辑器]
      - [a voice recording script, 游戏配音台本]
  - code: game-concept-artist
    title: [Game Concept Artist, 游戏原画师]
    aliases: [concept artist, game artist, 2D game artist, 原画, 角色原画, 场景原画, 游戏美术]
    task:
      - [designing a character from a written brief, 根据文案设定设计角色]
      - [painting a mood piece for a new zone, 绘制新场景的氛围图]
      - [drawing turnarounds for modellers, 为建模师绘制三视图]
      - [designing a premium skin for a hero, 为英雄设计高品质皮肤]
    problem:
      - [characters that look alike at game scale, 角色在游戏视角下难以区分]
      - [a concept that cannot be built in 3D, 原画设计无法在三维中还原]
      - [a design accused of copying another game, 设计被质疑抄袭其他游戏]
    tool:
      - [silhouette thumbnails, 剪影草图]
      - [a game art style guide, 游戏美术风格规范]
      - [paint-overs of rough 3D models, 三维辅助叠绘法]
  - code: 3d-game-artist
    title: [3D Game Artist, 游戏3D建模师]
    aliases: [game modeler, character artist, environment artist, 次世代建模, 3D角色, 3D场景, 地编]
    task:
      - [sculpting a high-poly game character, 雕刻游戏角色高模]
      - [retopologising a model to a polygon budget, 按面数预算拓扑低模]
      - [unwrapping UVs at consistent texel density, 按统一像素密度展UV]
      - [building a modular environment kit, 制作模块化场景组件]
    problem:
      - [seams showing in a baked normal map, 法线贴图烘焙出现接缝]
      - [materials looking wrong inside the engine, 材质进引擎后效果不对]
      - [visible popping between detail levels, 模型LOD切换时明显跳变]
    tool:
      - [ZBrush sculpting tools, ZBrush雕刻软件]
      - [Substance Painter, Substance Painter贴图软件]
      - [the PBR texturing workflow, PBR贴图流程]
  - code: game-animator
    title: [Game Animator, 游戏动作设计师]
    aliases: [gameplay animator, Spine animator, 游戏动作, 3D动作, Spine动画师]
    task:
      - [animating a melee attack combo, 制作近战连招动作]
      - [making a seamless run cycle, 制作无缝循环的跑步动作]
      - [cleaning motion capture for gameplay, 修整游戏用的动捕数据]
      - [reusing animations across character skeletons, 在不同骨骼间重定向动作]
    problem:
      - [feet sliding during character movement, 角色移动时脚底打滑]
      - [attacks that feel weightless, 攻击动作缺乏打击感]
      - [a weapon clipping through the body, 武器与角色身体穿模]
    tool:
      - [an animation state machine, 动画状态机]
      - [Spine skeletal animation, Spine骨骼动画]
      - [root motion, 根骨骼位移]
  - code: technical-artist
    title: [Technical Artist, 技术美术]
    aliases: [tech artist, game VFX artist, shader artist, TA, 游戏特效师, 技术美术工程师]
    task:
      - [writing a stylised character shader, 编写风格化角色着色器]
      - [building a spell effect from particles, 用粒子制作技能特效]
      - [automating checks on art assets, 开发美术资源自动检查工具]
      - [setting performance budgets for artists, 制定美术资源性能规范]
    problem:
      - [overlapping effects sinking the frame rate, 特效叠加导致帧率骤降]
      - [artists avoiding a new pipeline tool, 美术不愿使用新的流程工具]
      - [transparent objects sorting in the wrong order, 半透明物体排序错误]
    tool:
      - [a node-based material editor, 节点式材质编辑器]
      - [Houdini procedural generation, Houdini程序化生成]
      - [an overdraw view, Overdraw视图]
  - code: game-tester
    title: [Game Tester, 游戏测试员]
    aliases: [game QA, QA game tester, playtester, 游戏测试, 游戏测试工程师]
    task:
      - [testing a new hero's skill interactions, 测试新英雄的技能交互]
      - [verifying loot probabilities, 验证抽卡与掉落概率]
      - [checking a map for collision gaps, 跑图检查碰撞漏洞]
      - [testing a time-limited game event, 测试限时游戏活动]
    problem:
      - [a quest that blocks all further progress, 任务卡死导致无法继续]
      - [a reward that can be claimed twice, 奖励可以被重复领取]
      - [a bug that needs several players to trigger, 缺陷只在多人同时操作时出现]
    tool:
      - [in-game debug commands, GM调试指令]
      - [a configuration table diff, 配置表差异对比工具]
      - [the PerfDog frame monitor, PerfDog帧率工具]
  - code: game-operations-specialist
    title: [Game Operations Specialist, 游戏运营]
    aliases: [live ops manager, game publishing specialist, game master, 手游运营, 游戏发行, 版本运营]
    task:
      - [scheduling a season of in-game events, 排期一个赛季的游戏活动]
      - [organising a closed beta test, 组织游戏删档测试]
      - [writing patch notes for players, 撰写版本更新公告]
      - [designing bundles for the game shop, 设计游戏商城礼包]
    problem:
      - [a player boycott over a weakened character, 角色削弱引发玩家抵制]
      - [emergency maintenance at peak play time, 黄金时段需要紧急停服]
      - [an old server running out of players, 老区服玩家越来越少]
    tool:
      - [paying rate and revenue per player, 付费率与ARPU数据]
      - [a game master console, 游戏GM后台]
      - [a player compensation standard, 玩家补偿标准]
  - code: game-producer
    title: [Game Producer, 游戏制作人]
    aliases: [game director, lead game designer, game project manager, 制作人, 主策划, 游戏PM]
    competencies: [professional_knowledge, customer_focus, teamwork, problem_solving, adaptability, leadership]
    task:
      - [pitching a new game for funding, 推动新游戏立项]
      - [delivering a playable vertical slice, 带队完成垂直切片版本]
      - [managing outsourced game art, 管理游戏美术外包]
      - [deciding whether a game is ready to launch, 判断游戏能否正式上线]
    problem:
      - [poor retention in a soft launch, 游戏试运营留存远低于预期]
      - [a publisher demanding heavier monetisation, 发行方要求加重付费设计]
      - [a studio stuck in constant crunch, 项目组长期赶工加班]
    tool:
      - [game design pillars, 游戏核心设计支柱]
      - [a content production schedule, 游戏内容量产计划]
      - [a game revenue forecast, 游戏流水预估模型]
