family: film-and-video
industry: media
competencies: [professional_knowledge, teamwork, problem_solving, planning, communication]
keyTerms:
  en: [story, shot, script, pacing, footage, lighting, sound, schedule, budget, audience, revision, delivery, reference, continuity]
  zh: [故事, 镜头, 脚本, 节奏, 素材, 光线, 声音, 周期, 预算, 观众, 修改, 成片, 样片, 调度]
questions:
  - competency: professional_knowledge
    en: Pick a scene you admire. How did your craft make it work?
    zh: 挑一场你欣赏的戏，从你的专业角度讲讲它好在哪里。
  - competency: professional_knowledge
    en: How does your work change between a vertical short video and a long-form production?
    zh: 做竖屏短视频和做长片，你的工作方式有什么不同？
  - competency: professional_knowledge
    en: Take me through the piece in your reel that best shows your own decisions.
    zh: 讲讲你作品里最能体现你个人判断的一部。
  - competency: teamwork
    en: What do you need from the people before you in a production, and what do you owe those after you?
    zh: 在制作流程里，你需要上游给你什么？你又该给下游交付什么？
  - competency: teamwork
    en: The person with the final say makes a creative choice that you think is wrong. What do you do?
    zh: 拍板的人做了一个你认为不对的创作决定，你会怎么做？
  - competency: teamwork
    en: Tempers are short at the end of a fourteen-hour day. How do you keep working well with the crew?
    zh: 连续工作十四个小时，大家都很烦躁，你怎么和团队继续配合？
  - competency: problem_solving
    en: The budget is halved but the idea must stay. What do you give up?
    zh: 预算砍半，创意不能变，你会舍弃什么？
  - competency: problem_solving
    en: A key scene does not work and cannot be reshot. What would you propose?
    zh: 一场关键的戏效果不好，又没法重拍，你会提什么办法？
  - competency: problem_solving
    en: Test viewers lose interest at the same point. How do you work out why?
    zh: 试看的观众都在同一处走神，你会怎么找原因？
  - competency: planning
    en: You receive a script today. How do you estimate the time your part will take?
    zh: 今天拿到一个脚本，你怎么估算自己这部分要花多久？
  - competency: planning
    en: The release date moves forward by a week. How do you replan?
    zh: 上线时间提前了一周，你怎么重新安排？
  - competency: planning
    en: How do you organise your material so that someone else could take over tomorrow?
    zh: 你怎么整理资料，才能让别人明天就能接手？
  - competency: communication
    en: A client says only that it should feel more cinematic. How do you find out what they mean?
    zh: 客户只说想要更有电影感，你怎么弄清他的意思？
  - competency: communication
    en: Three people send you conflicting notes. What do you do?
    zh: 三个人给了互相矛盾的修改意见，你会怎么办？
  - competency: communication
    en: How do you get an idea across before there is anything to watch?
    zh: 还没有任何画面时，你怎么让别人理解你的想法？
positions:
  - code: video-editor
    title: [Video Editor, 视频剪辑师]
    aliases: [film editor, post-production editor, 剪辑师, 剪辑, 短视频剪辑, 后期制作]
    task:
      - [building a rough cut from hours of footage, 从大量素材里搭出粗剪]
      - [cutting to music, 按音乐卡点剪辑]
      - [tightening a talking-head video, 精剪口播视频]
      - [exporting versions for different platforms, 导出适配各平台的版本]
    problem:
      - [picture and sound drifting out of sync, 音画不同步]
      - [an editing project that will not open, 剪辑工程文件损坏]
      - [no cutaway to cover a jump, 缺少遮盖跳切的空镜]
    tool:
      - [Adobe Premiere Pro, Premiere剪辑软件]
      - [CapCut, 剪映]
      - [a proxy editing workflow, 代理剪辑流程]
  - code: videographer
    title: [Videographer, 摄像师]
    aliases: [camera operator, cinematographer, cameraman, director of photography, 摄像, 视频拍摄, 跟拍摄像, 摄影指导]
    task:
      - [framing a two-camera interview, 布置双机位访谈]
      - [shooting a moving follow shot, 拍摄运动跟随镜头]
      - [exposing a backlit scene, 给逆光场景控制曝光]
      - [capturing enough cutaway footage, 补拍足够的空镜]
    problem:
      - [flicker from LED lights on camera, 画面出现灯光频闪]
      - [a memory card failing after a shoot, 拍完后存储卡损坏]
      - [the best take being out of focus, 最好的一条跑焦了]
    tool:
      - [a three-axis gimbal, 三轴稳定器]
      - [a waveform monitor, 波形监视器]
      - [neutral density filters, ND减光镜]
  - code: film-director
    title: [Film Director, 导演]
    aliases: [director, commercial director, filmmaker, film maker, 影视导演, 短剧导演, 广告导演, 执行导演]
    competencies: [professional_knowledge, teamwork, problem_solving, planning, communication, leadership]
    task:
      - [breaking a scene into shots, 给一场戏分镜]
      - [blocking actors with the camera, 调度演员和机位]
      - [directing an emotional performance, 给演员讲情绪戏]
      - [writing a director's treatment, 撰写导演阐述]
    problem:
      - [a lead actor resisting direction, 主演不接受导演的处理]
      - [daylight fading with shots remaining, 天光将尽还有镜头没拍]
      - [investors demanding a different ending, 投资方要求改结局]
    tool:
      - [a director's shot list, 分镜头脚本]
      - [an on-set director's monitor, 导演监视器]
      - [a table read, 剧本围读]
  - code: film-producer
    title: [Film Producer, 制片人]
    aliases: [line producer, production coordinator, TV producer, production assistant, video producer, 制片, 执行制片, 制片助理, 制片主任]
    competencies: [professional_knowledge, teamwork, problem_solving, planning, communication, leadership]
    task:
      - [budgeting a shoot from the script, 按剧本编制拍摄预算]
      - [assembling a film crew, 组建剧组]
      - [securing filming locations, 落实拍摄场地]
      - [scheduling scenes around actors' dates, 按演员档期排拍摄计划]
    problem:
      - [a shoot running days over schedule, 拍摄严重超期]
      - [film funding arriving late, 投资款迟迟不到位]
      - [a crew member injured on set, 剧组人员在片场受伤]
    tool:
      - [a daily call sheet, 拍摄通告单]
      - [a scene breakdown, 顺场表]
      - [a cast and crew deal memo, 演职人员聘用合同]
  - code: screenwriter
    title: [Screenwriter, 编剧]
    aliases: [scriptwriter, story editor, playwright, 短剧编剧, 影视编剧, 剧本策划]
    task:
      - [outlining a series episode by episode, 撰写分集大纲]
      - [writing dialogue with subtext, 写有潜台词的对白]
      - [adapting a novel for the screen, 把小说改编成剧本]
      - [ending an episode on a hook, 设计每集结尾的钩子]
    problem:
      - [a story sagging in the middle, 故事中段拖沓]
      - [a hero with no clear motive, 主角动机立不住]
      - [a scene too expensive to film, 写好的戏拍不起]
    tool:
      - [the three-act structure, 三幕式结构]
      - [character biographies, 人物小传]
      - [a beat sheet, 剧情节拍表]
  - code: short-video-director
    title: [Short Video Director, 短视频编导]
    aliases: [video content creator, short-form producer, 编导, 抖音编导, 短视频策划, 视频博主]
    task:
      - [writing the first three seconds of a video, 设计视频开头三秒]
      - [developing an on-camera persona, 打造出镜人设]
      - [scripting a one-minute story, 写一分钟的剧情脚本]
      - [shooting a week's videos in one day, 一天集中拍完一周的视频]
    problem:
      - [a presenter who is stiff on camera, 出镜人面对镜头很僵硬]
      - [a finished video that falls flat against its script, 成片拍不出脚本的效果]
      - [followers rejecting a sponsored video, 粉丝反感广告植入]
    tool:
      - [a second-by-second retention curve, 逐秒留存曲线]
      - [a video idea bank, 短视频选题库]
      - [a phone teleprompter, 手机提词器]
  - code: photographer
    title: [Photographer, 摄影师]
    aliases: [portrait photographer, product photographer, 商业摄影, 婚纱摄影师, 人像摄影, 摄影助理]
    task:
      - [posing someone who dislikes the camera, 引导怕镜头的人摆姿]
      - [lighting a reflective product, 给反光产品布光]
      - [selecting the best frames from a shoot, 从整组照片里选片]
      - [planning an outdoor portrait session, 策划外景人像拍摄]
    problem:
      - [harsh midday sun on location, 外拍遇上正午硬光]
      - [a client disliking every photo, 客户对所有照片都不满意]
      - [product colours looking wrong in photos, 照片里产品偏色]
    tool:
      - [studio strobes and softboxes, 影室灯和柔光箱]
      - [tethered shooting software, 联机拍摄软件]
      - [a grey card, 灰卡]
  - code: gaffer
    title: [Gaffer, 影视灯光师]
    aliases: [film lighting technician, set electrician, 灯光助理, 剧组灯光, 直播间灯光师]
    task:
      - [lighting a night interior, 给夜景内景布光]
      - [faking daylight through a window, 模拟窗外日光]
      - [distributing power on location, 在外景地分配电力]
      - [lighting a green screen evenly, 给绿幕均匀打光]
    problem:
      - [mixed colour temperatures in a shot, 画面里色温混杂]
      - [a lamp reflected in an actor's glasses, 演员眼镜上反出灯影]
      - [wind threatening a large diffusion frame, 大风吹动大型柔光框]
    tool:
      - [an HMI lamp, 镝灯]
      - [an incident light meter, 入射式测光表]
      - [flags and C-stands, 黑旗和魔术腿]
  - code: production-sound-mixer
    title: [Production Sound Mixer, 同期录音师]
    aliases: [sound recordist, boom operator, 现场录音, 收音师, 举杆员]
    task:
      - [hiding a microphone in a costume, 把麦克风藏进戏服]
      - [booming a moving dialogue scene, 给走动的对话戏举杆]
      - [recording room tone, 采录现场环境声]
      - [scouting a location for noise, 勘察场地噪声]
    problem:
      - [clothing rustle over dialogue, 衣物摩擦声盖住台词]
      - [interference on a radio microphone, 无线麦受到干扰]
      - [a shouted line distorting, 演员喊叫导致爆音]
    tool:
      - [a shotgun microphone, 枪式话筒]
      - [a multitrack field recorder, 多轨现场录音机]
      - [a timecode generator, 时码器]
  - code: colorist
    title: [Colorist, 影视调色师]
    aliases: [colourist, color grader, 调色师, 视频调色, 达芬奇调色]
    task:
      - [matching shots from different cameras, 匹配不同机型的画面]
      - [building a look for a film, 为影片建立色彩风格]
      - [isolating and correcting skin tones, 单独校正肤色]
      - [conforming an edit for grading, 在调色前套底]
    problem:
      - [a grade looking different on phones, 成片在手机上颜色不一样]
      - [noise in underexposed footage, 欠曝素材提亮后满是噪点]
      - [banding in a sky, 天空出现色彩断层]
    tool:
      - [DaVinci Resolve, 达芬奇调色软件]
      - [a vectorscope, 矢量示波器]
      - [an ACES colour pipeline, ACES色彩管理流程]
  - code: visual-effects-compositor
    title: [Visual Effects Compositor, 影视特效师]
    aliases: [VFX artist, compositor, 合成师, 后期特效, 特效合成]
    task:
      - [keying fine hair from a green screen, 从绿幕里抠出发丝]
      - [tracking a handheld shot, 跟踪手持镜头]
      - [blending CG into live footage, 把CG元素合进实拍]
      - [painting out stunt wires, 擦除威亚]
    problem:
      - [green spill on an actor, 演员身上有绿幕溢色]
      - [a plate shot without tracking markers, 素材没有贴跟踪点]
      - [an effect that looks pasted on, 特效看起来像贴上去的]
    tool:
      - [Nuke, Nuke合成软件]
      - [multi-pass renders, 分层渲染通道]
      - [an on-set HDRI capture, 现场HDRI环境贴图]
  - code: animator
    title: [Animator, 动画师]
    aliases: [2D animator, character animator, 二维动画师, 动漫制作, 三维动画师, 动画制作]
    task:
      - [posing the key frames of a performance, 绘制角色表演的关键帧]
      - [animating lip sync, 制作口型动画]
      - [giving weight to a jump, 表现跳跃的重量感]
      - [timing an animatic, 制作动态分镜]
    problem:
      - [character movement that feels floaty, 角色动作发飘]
      - [a character drifting off model, 角色造型前后走样]
      - [dialogue changed after a shot is animated, 动画做完后台词被改]
    tool:
      - [the twelve principles of animation, 动画十二法则]
      - [an exposure sheet, 动画律表]
      - [an animation curve editor, 动画曲线编辑器]
  - code: production-designer
    title: [Production Designer, 影视美术指导]
    aliases: [set designer, prop master, 影视美术, 道具师, 置景师, 舞美设计]
    task:
      - [designing a set from a script, 根据剧本设计场景]
      - [researching props for a period drama, 为年代戏考据道具]
      - [ageing a newly built set, 给新搭的景做旧]
      - [dressing a room to reveal a character, 用陈设表现人物]
    problem:
      - [a modern object spotted in a period shot, 年代戏里出现现代物品]
      - [a hero prop breaking between takes, 关键道具拍摄中损坏]
      - [a location owner forbidding alterations, 场地方不许改动实景]
    tool:
      - [set concept paintings, 场景气氛图]
      - [a scale set model, 场景比例模型]
      - [a scene-by-scene prop list, 分场道具表]
  - code: live-broadcast-director
    title: [Live Broadcast Director, 导播]
    aliases: [vision mixer, technical director, 电视导播, 直播导播, 切换导演]
    task:
      - [calling cameras during a live show, 在直播中调度各机位]
      - [planning camera positions for a gala, 为晚会设计机位]
      - [cueing replays and captions, 插入回放和字幕]
      - [testing feeds before going on air, 在开播前联调各路信号]
    problem:
      - [the main camera feed dropping out, 主机位信号丢失]
      - [a live programme overrunning, 直播节目严重超时]
      - [an unsuitable shot going to air, 不宜播出的画面被切出]
    tool:
      - [a vision switcher, 视频切换台]
      - [a multiviewer, 多画面监看屏]
      - [a talkback and tally system, 内部通话和Tally系统]
  - code: content-creator
    title: [Content Creator, 自媒体博主]
    aliases: [YouTuber, influencer, vlogger, blogger, podcaster, TikToker, 自媒体, 博主, UP主, 网红]
    task:
      - [choosing topics for a personal channel, 为个人账号确定选题]
      - [filming a video single-handedly, 独自拍摄一条视频]
      - [working a sponsor into an episode, 把商单自然地融入内容]
      - [writing a title and designing a thumbnail, 设计视频标题和封面]
    problem:
      - [views dropping for several weeks, 播放量连续几周下滑]
      - [a wave of hostile comments, 评论区涌入大量恶评]
      - [a copyright claim on an upload, 作品因版权投诉被下架]
    tool:
      - [a channel analytics dashboard, 创作者数据后台]
      - [a clip-on wireless microphone, 无线领夹麦克风]
      - [a personal posting schedule, 账号更新计划表]
