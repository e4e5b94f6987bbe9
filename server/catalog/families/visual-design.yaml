family: visual-design
industry: media
competencies: [professional_knowledge, communication, customer_focus, attention_to_detail, learning]
keyTerms:
  en: [brief, composition, colour, typography, hierarchy, concept, sketch, reference, brand, layout, revision, portfolio, style, proof]
  zh: [需求, 构图, 色彩, 字体, 层级, 创意, 草图, 参考, 品牌, 版式, 改稿, 作品集, 风格, 打样]
questions:
  - competency: professional_knowledge
    en: Choose one piece from your portfolio and explain the decisions behind it.
    zh: 从作品集里挑一件，讲讲背后的设计决策。
  - competency: professional_knowledge
    en: How do you control what a viewer notices first?
    zh: 你怎么控制观看者第一眼看到什么？
  - competency: professional_knowledge
    en: How do you make sure the fonts, images and references you use are properly licensed?
    zh: 你怎么确保用到的字体、图片和素材没有版权问题？
  - competency: communication
    en: A client says it should look more premium and nothing else. What do you ask?
    zh: 客户只说要更高级一点，你会怎么追问？
  - competency: communication
    en: How do you present a concept to people with no design training?
    zh: 你怎么向不懂设计的人讲方案？
  - competency: communication
    en: You are on the eighth round of revisions. How do you bring the job to a close?
    zh: 已经改到第八稿了，你怎么推动定稿？
  - competency: customer_focus
    en: The client picks the option you think is weakest. What do you do?
    zh: 客户偏偏选了你认为最弱的方案，你会怎么做？
  - competency: customer_focus
    en: How do you design for an audience whose taste is nothing like yours?
    zh: 目标人群的审美和你完全不同，你会怎么做设计？
  - competency: customer_focus
    en: How do you know that a piece has done its job for the client?
    zh: 你怎么判断一件作品真正帮客户达到了目的？
  - competency: attention_to_detail
    en: What do you check before handing over final files?
    zh: 交付最终文件前，你会检查哪些内容？
  - competency: attention_to_detail
    en: How do you keep a series of twenty pieces visually consistent?
    zh: 一个系列有二十件，你怎么保持视觉统一？
  - competency: attention_to_detail
    en: Tell me about a small visual flaw that you caught and others missed.
    zh: 讲一个别人没发现、被你看出来的视觉小问题。
  - competency: learning
    en: How have image generation tools changed the way you work?
    zh: AI生图工具给你的工作方式带来了哪些变化？
  - competency: learning
    en: You are asked for a style you have never tried. How do you learn it quickly?
    zh: 要做一种你从没试过的风格，你怎么快速学会？
  - competency: learning
    en: Which criticism changed your work the most, and how?
    zh: 哪一次批评对你的作品影响最大？你后来有什么改变？
positions:
  - code: graphic-designer
    title: [Graphic Designer, 平面设计师]
    aliases: [visual designer, graphic artist, designer, artworker, logo designer, 平面设计, 视觉设计师, 广告设计, 设计助理]
    task:
      - [designing a campaign poster, 设计活动主视觉海报]
      - [laying out a company brochure, 排版企业画册]
      - [adapting one visual to many sizes, 把主视觉延展到多种尺寸]
      - [preparing artwork for the printer, 制作印刷完稿]
    problem:
      - [print colours duller than on screen, 印出来的颜色比屏幕暗]
      - [too much copy for one page, 文案太多版面放不下]
      - [a client logo supplied at low resolution, 客户给的标志分辨率太低]
    tool:
      - [Adobe Illustrator, Illustrator矢量软件]
      - [a layout grid, 版式网格]
      - [a Pantone guide, 潘通色卡]
  - code: e-commerce-designer
    title: [E-commerce Designer, 电商美工]
    aliases: [ecommerce graphic designer, web shop designer, 美工, 淘宝美工, 电商设计师, 详情页设计]
    task:
      - [designing a product detail page, 设计商品详情页]
      - [making a main image that earns clicks, 制作高点击率主图]
      - [decorating a shop homepage for a sale, 装修大促店铺首页]
      - [compositing a product into a scene, 把产品合成到场景里]
    problem:
      - [a main image rejected by the platform, 主图被平台判定违规]
      - [detail page text unreadable on phones, 详情页文字在手机上看不清]
      - [dozens of banners needed overnight, 一夜之间要出几十张横幅]
    tool:
      - [Photoshop smart objects, Photoshop智能对象]
      - [a shop page builder, 店铺装修后台]
      - [image click-through data, 图片点击率数据]
  - code: brand-identity-designer
    title: [Brand Identity Designer, 品牌设计师]
    aliases: [logo designer, identity designer, VI设计师, 品牌视觉, 标志设计]
    task:
      - [sketching logo concepts, 构思标志草案]
      - [drawing a custom wordmark, 设计品牌标准字]
      - [defining a brand colour system, 制定品牌色彩体系]
      - [refreshing an old identity, 升级老品牌形象]
    problem:
      - [a logo resembling an existing trademark, 标志与已有商标近似]
      - [a mark that blurs at small sizes, 标志缩小后无法辨认]
      - [departments misusing the identity, 各部门乱用品牌形象]
    tool:
      - [a visual identity manual, VI手册]
      - [brand application mock-ups, 品牌应用样机]
      - [a competitor visual audit, 竞品视觉分析图]
  - code: illustrator
    title: [Illustrator, 插画师]
    aliases: [commercial illustrator, picture book artist, artist, 插画, 商业插画, 绘本画师, 画师, 画家]
    task:
      - [exploring thumbnails for an illustration, 用小稿推敲插画构图]
      - [illustrating a picture book spread, 绘制绘本跨页]
      - [setting a mood with colour roughs, 用色稿确定画面氛围]
      - [drawing figures in motion, 绘制动态人物]
    problem:
      - [a composition change requested after colouring, 上完色后被要求改构图]
      - [artwork used beyond its licence, 插画被超范围使用]
      - [a request to imitate another artist, 甲方要求照搬别人的画风]
    tool:
      - [a pen display, 数位屏]
      - [Procreate, Procreate绘画软件]
      - [a custom brush set, 自制笔刷]
  - code: art-director
    title: [Art Director, 美术总监]
    aliases: [design director, design lead, creative director, 设计总监, 视觉总监, 设计主管]
    competencies: [professional_knowledge, communication, customer_focus, attention_to_detail, learning, leadership]
    task:
      - [setting the visual direction of a project, 确定项目的视觉方向]
      - [critiquing a designer's work, 评审设计师的稿件]
      - [directing a campaign photo shoot, 指导广告大片拍摄]
      - [assessing portfolios when hiring, 评估应聘者的作品集]
    problem:
      - [a design team repeating itself, 设计团队出品千篇一律]
      - [an executive overturning an approved look, 高层推翻已定的视觉方案]
      - [freelance artwork below standard, 外包画稿达不到标准]
    tool:
      - [a visual direction board, 视觉风格板]
      - [a design request queue, 设计需求排期表]
      - [a shared brand asset library, 团队视觉素材库]
  - code: motion-graphics-designer
    title: [Motion Graphics Designer, 动态图形设计师]
    aliases: [motion designer, MG animator, MG动画师, 动效设计师, 栏目包装, AE设计师]
    task:
      - [animating a logo, 制作标志演绎动画]
      - [storyboarding an explainer video, 为科普动画画分镜]
      - [setting kinetic typography, 制作动态文字]
      - [packaging a programme's titles, 设计栏目片头包装]
    problem:
      - [a render too slow for the deadline, 渲染太慢赶不上交付]
      - [a voice-over changed after timing is locked, 节奏定好后配音被换]
      - [source artwork with no layers, 拿到的设计稿没有分层]
    tool:
      - [After Effects expressions, AE表达式]
      - [easing curves, 缓动曲线]
      - [Lottie export, Lottie动效导出]
  - code: 3d-rendering-artist
    title: [3D Rendering Artist, 三维渲染师]
    aliases: [3D designer, CGI artist, 3D设计师, C4D设计师, 产品渲染, 建模渲染]
    task:
      - [modelling a product from photos, 根据照片给产品建模]
      - [creating realistic metal and glass, 调出逼真的金属和玻璃材质]
      - [lighting a virtual studio, 在虚拟影棚里布光]
      - [making an exploded view, 制作产品爆炸图]
    problem:
      - [a render that looks like plastic, 渲染图塑料感太重]
      - [a scene running out of video memory, 场景太大导致显存不足]
      - [broken surfaces in an imported model, 导入的模型出现破面]
    tool:
      - [Cinema 4D, C4D软件]
      - [KeyShot, KeyShot渲染器]
      - [a physically based material library, PBR材质库]
  - code: photo-retoucher
    title: [Photo Retoucher, 修图师]
    aliases: [photo editor, image retoucher, 后期修图, 数码师, PS修图, 人像精修]
    task:
      - [retouching skin while keeping texture, 在保留质感的前提下修皮肤]
      - [reshaping a portrait naturally, 给人像做自然的液化]
      - [unifying colour across a photo set, 统一整套照片的色调]
      - [cleaning up a jewellery photo, 精修珠宝产品图]
    problem:
      - [a portrait no longer resembling the person, 修完不像本人]
      - [blown highlights on a white dress, 白纱高光过曝]
      - [a backlog of albums in peak season, 旺季待修照片积压]
    tool:
      - [frequency separation, 高低频修图法]
      - [Lightroom presets, Lightroom预设]
      - [a monitor calibrator, 显示器校色仪]
  - code: book-designer
    title: [Book Designer, 书籍装帧设计师]
    aliases: [layout artist, editorial designer, 美术编辑, 美编, 封面设计, 排版设计]
    task:
      - [designing a book cover, 设计图书封面]
      - [setting the text area and type styles, 确定版心和正文样式]
      - [choosing paper and binding, 选择纸张和装订方式]
      - [laying out a picture-heavy magazine feature, 编排多图杂志专题]
    problem:
      - [a spine width miscalculated, 书脊厚度算错]
      - [pictures lost in the gutter, 跨页图被订口吃掉]
      - [late text edits reflowing a chapter, 临时改字导致整章串版]
    tool:
      - [InDesign paragraph styles, InDesign段落样式]
      - [a paper sample book, 特种纸样本]
      - [a contract colour proof, 数码样]
  - code: exhibition-designer
    title: [Exhibition Designer, 展览展示设计师]
    aliases: [booth designer, display designer, 展台设计师, 展厅设计, 展陈设计, 美陈设计]
    task:
      - [designing a trade show stand, 设计特装展台]
      - [planning a showroom's visitor route, 规划展厅参观动线]
      - [designing exhibition wall graphics, 设计展墙图文]
      - [integrating interactive screens into a space, 把互动屏融入展示空间]
    problem:
      - [a stand design exceeding the height limit, 展台方案超出限高]
      - [a built stand differing from the rendering, 搭建效果与效果图不符]
      - [an unexpected pillar in the space, 现场多出图纸上没有的柱子]
    tool:
      - [3ds Max, 3ds Max软件]
      - [modular aluminium framing, 铝型材展具]
      - [stand construction drawings, 展台施工图]
  - code: industrial-designer
    title: [Industrial Designer, 工业设计师]
    aliases: [product stylist, CMF designer, 产品外观设计, ID设计师, 工业设计]
    task:
      - [sketching product form ideas, 手绘产品造型方案]
      - [specifying colour and finish, 制定CMF方案]
      - [testing grip with foam models, 用草模验证握持手感]
      - [building smooth product surfaces, 构建光顺的产品曲面]
    problem:
      - [internal parts not fitting the form, 内部器件装不进外形]
      - [a parting line spoiling the appearance, 分模线破坏外观]
      - [a finish too costly for mass production, 表面工艺量产成本太高]
    tool:
      - [Rhino, 犀牛建模软件]
      - [an appearance prototype, 外观手板]
      - [anthropometric data, 人体尺寸数据]
  - code: comic-artist
    title: [Comic Artist, 漫画师]
    aliases: [manga artist, webtoon artist, 漫画主笔, 条漫画师, 漫画助理, 分镜师]
    task:
      - [breaking a script into panels, 把脚本拆成漫画分格]
      - [inking a comic page, 给漫画页勾线]
      - [pacing a vertical scroll episode, 安排条漫的阅读节奏]
      - [drawing expressive faces, 刻画角色表情]
    problem:
      - [a weekly comic running out of buffer, 周更漫画存稿用完]
      - [readers confused by a fight scene, 读者看不懂打斗场面]
      - [assistants drawing in mismatched styles, 助手画风不统一]
    tool:
      - [Clip Studio Paint, 优动漫绘图软件]
      - [character model sheets, 角色设定三视图]
      - [perspective rulers, 透视尺]
  - code: merchandise-designer
    title: [Merchandise Designer, 文创设计师]
    aliases: [IP designer, art toy designer, 文创产品设计, IP设计师, 潮玩设计师, 衍生品设计]
    task:
      - [creating a brand mascot, 设计品牌吉祥物]
      - [turning a cultural motif into a product, 把文化元素转化成产品]
      - [planning a collectible series, 规划一套盲盒系列]
      - [reviewing a factory's painted sample, 审核工厂的涂装样]
    problem:
      - [a character losing its charm in three dimensions, 平面形象做成立体后走样]
      - [a licensor rejecting a design, 版权方监修不通过]
      - [souvenirs that look like everyone else's, 文创产品同质化]
    tool:
      - [a licensed character style guide, IP授权图库]
      - [mascot turnaround drawings, 吉祥物三视图]
      - [a resin 3D printer, 光固化打印机]
  - code: signage-designer
    title: [Signage Designer, 标识设计师]
    aliases: [wayfinding designer, sign designer, 导视设计, 广告店设计, 门头设计, 图文设计]
    task:
      - [designing a shopfront sign, 设计店铺门头]
      - [placing signs at decision points, 规划导视点位]
      - [sizing letters for viewing distance, 按视距确定字号]
      - [preparing files for large-format printing, 制作大幅面喷绘文件]
    problem:
      - [visitors getting lost despite the signs, 有指示牌访客仍然迷路]
      - [illuminated letters glowing unevenly, 发光字亮度不均]
      - [a shop sign breaching city rules, 招牌不符合市容规定]
    tool:
      - [CorelDRAW, CorelDRAW软件]
      - [standard public information symbols, 公共信息图形符号标准]
      - [a sign location schedule, 标识点位表]
  - code: presentation-designer
    title: [Presentation Designer, 演示设计师]
    aliases: [slide designer, infographic designer, PPT设计师, PPT美化, 信息图设计]
    task:
      - [turning a long report into slides, 把长报告提炼成幻灯片]
      - [redesigning a crowded chart, 重绘杂乱的图表]
      - [designing a launch keynote for a wide screen, 设计发布会宽屏演示稿]
      - [building a reusable slide template, 制作可复用的演示模板]
    problem:
      - [fonts missing on the venue computer, 现场电脑缺少字体]
      - [a speaker rewriting slides minutes before, 演讲人上台前还在改稿]
      - [a chart that misleads the audience, 图表造成误读]
    tool:
      - [PowerPoint slide masters, PPT母版]
      - [Keynote Magic Move, Keynote神奇移动]
      - [a vector icon library, 矢量图标库]
  - code: web-designer
    title: [Web Designer, 网页设计师]
    aliases: [website designer, WordPress designer, digital designer, 网站设计, 网页美工, 网站建设]
    task:
      - [designing a company home page, 设计企业官网首页]
      - [adapting a page layout for phones, 把网页版式适配到手机]
      - [organising a website's navigation, 梳理网站导航结构]
      - [preparing web designs for a developer, 向开发交付网页设计稿]
    problem:
      - [heavy images slowing a page down, 图片太大拖慢网页]
      - [real copy breaking a page layout, 真实文案撑乱了网页版式]
      - [brand colours that are hard to read on screen, 品牌色在网页上看不清]
    tool:
      - [a responsive layout grid, 响应式栅格]
      - [a website builder, 可视化建站工具]
      - [a colour contrast checker, 色彩对比度检测工具]
