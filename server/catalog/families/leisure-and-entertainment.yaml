family: leisure-and-entertainment
industry: sports_leisure
competencies: [professional_knowledge, customer_focus, adaptability, communication, attention_to_detail]
keyTerms:
  en: [guest, experience, safety, briefing, atmosphere, booking, queue, rules, equipment, inspection, regulars, emergency, engagement, feedback]
  zh: [顾客, 体验, 安全, 讲解, 氛围, 预约, 排队, 规则, 设备, 检查, 回头客, 应急, 互动, 口碑]
questions:
  - competency: professional_knowledge
    en: What makes a really good experience in your kind of venue or activity?
    zh: 在你这类场所或项目里，什么样的体验才算真正好？
  - competency: professional_knowledge
    en: What are the main risks to people in your work, and how do you control them?
    zh: 你的工作中，参与者面临的主要风险有哪些？你怎么防控？
  - competency: professional_knowledge
    en: What extra care do you take when minors are involved?
    zh: 涉及未成年人时，你会额外注意哪些事？
  - competency: customer_focus
    en: One person in a group is clearly not enjoying it. What do you do?
    zh: 一群人里有一位明显玩得不开心，你会怎么做？
  - competency: customer_focus
    en: A customer says it was not worth the money. How do you respond?
    zh: 顾客说这钱花得不值，你会怎么回应？
  - competency: customer_focus
    en: How do you turn a one-off visitor into a regular?
    zh: 你怎么把只来一次的人变成常客？
  - competency: adaptability
    en: The power fails at the busiest moment. What do you do?
    zh: 最忙的时候突然停电，你会怎么做？
  - competency: adaptability
    en: How do you keep your energy up through a long holiday shift?
    zh: 节假日连续工作很长时间，你怎么保持状态？
  - competency: adaptability
    en: A group arrives late and the next one is on time. How do you manage both?
    zh: 上一批人迟到了，下一批又准时到场，你怎么协调？
  - competency: communication
    en: How do you explain rules to excited people who are not listening?
    zh: 大家正兴奋、没心思听，你怎么把规则讲清楚？
  - competency: communication
    en: One person's behaviour is spoiling things for everyone. What do you say?
    zh: 有个人的行为影响了所有人，你会怎么跟他说？
  - competency: communication
    en: Two participants start a heated argument. How do you calm it?
    zh: 两位参与者激烈争吵起来，你怎么劝解？
  - competency: attention_to_detail
    en: What do you check before the first session of the day?
    zh: 每天第一场开始前，你会检查哪些东西？
  - competency: attention_to_detail
    en: How do you stay alert when you repeat the same routine dozens of times?
    zh: 同一套流程一天重复几十遍，你怎么保持警觉？
  - competency: attention_to_detail
    en: A piece of equipment still works but seems slightly different today. What do you do?
    zh: 一件设备还能用，但今天感觉有点不对劲，你会怎么做？
positions:
  - code: amusement-ride-operator
    title: [Amusement Ride Operator, 游乐设施操作员]
    aliases: [ride attendant, theme park attendant, 游乐园员工, 乐园运营员, 游乐场操作员]
    task:
      - [test-running a ride before opening, 在开园前空载试运行]
      - [checking every rider's restraint, 逐个检查乘客的安全压杠]
      - [loading a ride quickly and evenly, 快速均衡地安排乘客上座]
      - [unloading riders after a stoppage, 在停机后疏散乘客]
    problem:
      - [a ride stopping high above the ground, 设备停在半空]
      - [a parent insisting a short child can ride, 孩子身高不够家长坚持要坐]
      - [a phone dropped on the track, 游客手机掉进轨道区]
    tool:
      - [a ride control panel, 游乐设施操作台]
      - [a height measuring post, 身高测量杆]
      - [a ride wind speed alarm, 游乐设施风速报警仪]
  - code: theme-park-performer
    title: [Theme Park Performer, 乐园演职人员]
    aliases: [character performer, mascot performer, entertainer, children's entertainer, 景区NPC, 人偶演员, 巡游演员, 景区演员]
    task:
      - [greeting guests in character, 以角色身份与游客互动]
      - [performing along a parade route, 沿花车路线巡游表演]
      - [showing emotion without speaking, 不说话只用肢体表达情绪]
      - [moving a photo queue along, 把控合影队伍的节奏]
    problem:
      - [a guest pulling at a costume head, 游客拉扯人偶头套]
      - [a toddler frightened by a character, 幼童被角色吓哭]
      - [a costume becoming dangerously hot, 演出服内闷热难耐]
    tool:
      - [a character behaviour guide, 角色行为手册]
      - [a cooling vest, 降温背心]
      - [silent signals with an escort, 与引导员之间的暗号]
  - code: cinema-attendant
    title: [Cinema Attendant, 影院服务员]
    aliases: [usher, box office clerk, 电影院员工, 影院场务, 售票员, 检票员]
    task:
      - [selling seats at the box office, 在票房售票选座]
      - [checking tickets for overlapping screenings, 为多个场次同时检票]
      - [making popcorn for the evening rush, 为晚高峰备爆米花]
      - [resetting an auditorium between films, 在散场后快速清理影厅]
    problem:
      - [someone filming the screen, 有观众盗摄]
      - [two people claiming one seat, 两位观众争同一个座位]
      - [a ticket code that will not scan, 取票码扫不出来]
    tool:
      - [a cinema ticketing system, 影院售票系统]
      - [a 3D glasses cleaner, 3D眼镜清洗机]
      - [an auditorium patrol sheet, 巡厅记录表]
  - code: cinema-manager
    title: [Cinema Manager, 影院经理]
    aliases: [theatre manager, cinema duty manager, 影城经理, 影院值班经理, 影城店长, 排片经理]
    competencies: [professional_knowledge, customer_focus, adaptability, communication, attention_to_detail, leadership]
    task:
      - [scheduling films across screens, 给各影厅排片]
      - [running a concession sales promotion, 提升卖品收入]
      - [selling private screenings, 洽谈企业包场]
      - [hosting a cast visit, 承接主创路演]
    problem:
      - [a blockbuster flopping on opening day, 大片首日票房失利]
      - [weeks with no strong releases, 连续几周没有好片]
      - [a distributor demanding more prime slots, 片方要求增加黄金场]
    tool:
      - [box office presale data, 票房预售数据]
      - [a seat occupancy report, 影厅上座率报表]
      - [a box office revenue share statement, 票房分账结算单]
  - code: projectionist
    title: [Projectionist, 电影放映员]
    aliases: [cinema technician, projection technician, 放映员, 影院放映, 放映技术员]
    task:
      - [ingesting a new film, 导入新片拷贝]
      - [building a screening playlist, 编辑放映播放列表]
      - [calibrating screen brightness and focus, 校准银幕亮度和焦点]
      - [replacing a xenon lamp, 更换放映机氙灯]
    problem:
      - [a film key expiring before a show, 开场前影片密钥过期]
      - [sound with no picture, 放映时有声无画]
      - [ghosting in a 3D screening, 3D画面出现重影]
    tool:
      - [a digital cinema projector, 数字电影放映机]
      - [a theatre management system, 影院TMS系统]
      - [a cinema sound processor, 影院音频解码器]
  - code: karaoke-attendant
    title: [Karaoke Attendant, KTV服务员]
    aliases: [KTV attendant, karaoke room server, KTV前台, 包厢服务员, 量贩KTV服务生]
    task:
      - [opening a room and explaining packages, 开包厢并介绍套餐]
      - [setting up a birthday room, 布置生日包厢]
      - [checking on rooms through the night, 在夜间巡查包厢]
      - [reminding guests that time is up, 提醒客人到时续钟]
    problem:
      - [a fight breaking out in a room, 包厢里客人打起来]
      - [a guest disputing a breakage charge, 客人不认物品损坏赔偿]
      - [suspected illegal activity in a room, 怀疑包厢内有违法行为]
    tool:
      - [a song selection system, 点歌系统]
      - [a room call display, 包厢呼叫显示屏]
      - [a karaoke effects unit, K歌效果器]
  - code: internet-cafe-attendant
    title: [Internet Cafe Attendant, 网吧网管]
    aliases: [gaming lounge attendant, cybercafe clerk, 网管, 网咖服务员, 网吧收银, 电竞馆店员]
    task:
      - [registering a customer for a computer, 为顾客实名登记上机]
      - [updating games on every machine, 给全场电脑更新游戏]
      - [cleaning keyboards and headsets, 清洁键盘和耳机]
      - [selling top-up offers, 推荐网费充值活动]
    problem:
      - [lag across the whole gaming floor, 全场游戏卡顿掉线]
      - [a teenager using a borrowed ID, 未成年人借证上网]
      - [a phone stolen from a sleeping customer, 顾客睡着时手机被偷]
    tool:
      - [internet cafe billing software, 网吧计费系统]
      - [a diskless boot server, 无盘服务器]
      - [spare gaming peripherals, 备用电竞外设]
  - code: murder-mystery-game-host
    title: [Murder Mystery Game Host, 剧本杀主持人]
    aliases: [game master, escape room host, 剧本杀DM, DM, 密室NPC, 桌游主持]
    task:
      - [assigning roles to players, 给玩家分配角色]
      - [learning a new mystery script, 吃透一个新本]
      - [giving a hint without spoiling the puzzle, 在不剧透的前提下扶车]
      - [revealing the full story at the end, 给玩家复盘真相]
    problem:
      - [a player who already knows the ending, 有玩家提前知道答案]
      - [a player dropping out before the start, 开场前有人跳车]
      - [a key clue handed out too early, 关键线索发早了]
    tool:
      - [a game master's manual, 组织者手册]
      - [clue cards, 线索卡]
      - [room lighting and sound cues, 房间灯光音效控制器]
  - code: indoor-playground-attendant
    title: [Indoor Playground Attendant, 儿童乐园服务员]
    aliases: [soft play attendant, arcade attendant, 淘气堡店员, 儿童乐园店员, 电玩城服务员, 蹦床馆安全员]
    task:
      - [supervising slides and trampolines, 看护滑梯和蹦床区]
      - [disinfecting a ball pit, 给海洋球池消毒]
      - [matching children to adults at the exit, 在出口核对儿童和家长]
      - [leading a children's party game, 带孩子做派对游戏]
    problem:
      - [big children knocking over toddlers, 大孩子撞倒幼童]
      - [a torn safety net, 防护网出现破洞]
      - [a prize machine swallowing tokens, 游戏机吞币]
    tool:
      - [paired entry wristbands, 亲子配对手环]
      - [a play equipment checklist, 游乐器材点检表]
      - [a token and play card system, 游戏币和次卡系统]
  - code: golf-caddie
    title: [Golf Caddie, 高尔夫球童]
    aliases: [caddy, golf attendant, 球童, 高尔夫服务员, 球僮]
    task:
      - [reading a putting green, 判读果岭线路]
      - [advising on distance and club, 报码数并建议选杆]
      - [repairing divots and bunkers, 补沙耙沙]
      - [keeping a group on pace, 控制一组球的打球速度]
    problem:
      - [a ball lost in the rough, 球打进长草找不到]
      - [a golfer blaming the caddie for a miss, 客人把失误怪到球童头上]
      - [lightning approaching the course, 球场附近出现雷电]
    tool:
      - [a golf rangefinder, 高尔夫测距仪]
      - [a yardage book, 球道码数本]
      - [a golf cart, 高尔夫球车]
  - code: billiards-hall-attendant
    title: [Billiards Hall Attendant, 台球助教]
    aliases: [pool hall attendant, billiards coach, 台球厅服务员, 台球教练, 台球陪练]
    task:
      - [teaching a beginner's bridge and stroke, 教新手手架和出杆]
      - [brushing and ironing a table, 刷台并熨烫台呢]
      - [pairing customers of similar level, 为水平相近的客人约局]
      - [running a weekly pool tournament, 组织球房周赛]
    problem:
      - [players arguing over a foul, 客人为是否犯规争执]
      - [a drink spilled on the cloth, 饮料洒在台呢上]
      - [customers betting on frames, 客人在球房赌球]
    tool:
      - [a table light timer, 台球灯控计费系统]
      - [a cue tip shaper, 皮头修整器]
      - [an eight-ball rulebook, 中式八球规则]
  - code: outdoor-adventure-guide
    title: [Outdoor Adventure Guide, 户外领队]
    aliases: [hiking guide, outdoor instructor, 徒步领队, 登山向导, 拓展教练, 户外教练]
    task:
      - [scouting a hiking route, 为徒步线路探路]
      - [checking participants' gear at the trailhead, 在出发点检查队员装备]
      - [setting the pace for a mixed group, 控制队伍的行进节奏]
      - [choosing a safe campsite, 选择安全的营地]
    problem:
      - [a hiker showing signs of hypothermia, 队员出现失温迹象]
      - [a group refusing to turn back, 队员不肯下撤]
      - [a stream rising across the trail, 途中溪水暴涨]
    tool:
      - [offline trail maps, 离线轨迹地图]
      - [a satellite messenger, 卫星通信终端]
      - [a wilderness first aid kit, 野外急救包]
  - code: scuba-diving-instructor
    title: [Scuba Diving Instructor, 潜水教练]
    aliases: [divemaster, dive guide, 潜导, 潜水长, 自由潜教练]
    task:
      - [teaching mask clearing, 教面镜排水]
      - [giving a dive briefing, 做下潜前简报]
      - [coaching neutral buoyancy, 训练中性浮力]
      - [leading a first open water dive, 带学员首次开放水域下潜]
    problem:
      - [a diver bolting for the surface, 学员惊慌急速上升]
      - [a student unable to equalise, 学员做不通耳压平衡]
      - [a buddy pair separated by current, 潜伴被水流冲散]
    tool:
      - [a dive computer, 潜水电脑表]
      - [a buoyancy control device, 浮力调整装置]
      - [a surface marker buoy, 象拔浮标]
  - code: esports-coach
    title: [Esports Coach, 电竞教练]
    aliases: [gaming coach, esports analyst, 战队教练, 电竞数据分析师, 游戏教练]
    task:
      - [preparing a pick and ban strategy, 制定BP策略]
      - [reviewing a scrimmage with players, 带选手复盘训练赛]
      - [running player tryouts, 组织选手试训]
      - [improving in-game shot calling, 改进队内指挥沟通]
    problem:
      - [a patch ruining the team's strategy, 版本更新废掉主力战术]
      - [teammates blaming each other after a loss, 输比赛后队员互相甩锅]
      - [a player burning out from practice, 选手训练倦怠]
    tool:
      - [game replay files, 对局回放文件]
      - [an opponent tendency database, 对手习惯数据库]
      - [team voice recordings, 队内语音录音]
  - code: entertainment-streamer
    title: [Entertainment Streamer, 娱乐主播]
    aliases: [game streamer, live entertainer, streamer, 游戏主播, 才艺主播, 聊天主播, 语音主播]
    task:
      - [planning a three-hour variety stream, 策划三小时的直播内容]
      - [commentating while playing, 边玩边解说]
      - [linking up with another streamer, 和其他主播连麦互动]
      - [building a fan community, 经营粉丝群]
    problem:
      - [a minor sending expensive gifts, 未成年人大额打赏]
      - [a fan crossing personal boundaries, 粉丝越界打扰私生活]
      - [a chat that has gone silent, 直播间公屏没人说话]
    tool:
      - [a streaming sound card, 直播声卡]
      - [a video capture card, 视频采集卡]
      - [a platform's streamer conduct rules, 平台主播行为规范]
  - code: disc-jockey
    title: [Disc Jockey, DJ打碟师]
    aliases: [DJ, club DJ, 酒吧DJ, 打碟, 派对DJ]
    task:
      - [beatmatching two tracks, 给两首曲子对拍接歌]
      - [reading a dance floor, 根据舞池反应选曲]
      - [playing a warm-up set, 打暖场时段]
      - [organising a track library, 整理曲库]
    problem:
      - [a dance floor emptying, 舞池突然冷场]
      - [a USB drive failing mid-set, 演出中U盘读不出]
      - [a guest insisting on an unsuitable track, 客人硬要点不搭的歌]
    tool:
      - [club media players and a mixer, 打碟机和混音台]
      - [rekordbox, rekordbox软件]
      - [harmonic mixing, 调性混音法]
  - code: ticket-clerk
    title: [Ticket Clerk, 售票员]
    aliases: [box office clerk, ticket seller, ticket agent, ticket checker, 景区售票员, 检票员]
    task:
      - [selling admission tickets at peak times, 在客流高峰售卖门票]
      - [checking eligibility for a concession ticket, 核验优惠票的购票资格]
      - [issuing tickets for a group booking, 为团队预订出票]
      - [balancing ticket sales at closing, 核对当日票款]
    problem:
      - [an online ticket that will not scan, 网购门票扫不出来]
      - [a visitor demanding a refund on a used ticket, 游客要求退已使用的票]
      - [tickets selling out with a queue still waiting, 门票售罄但还有人排队]
    tool:
      - [a box office ticketing system, 门票售票系统]
      - [a handheld ticket scanner, 手持验票机]
      - [a daily ticket sales report, 售票日报表]
  - code: gaming-companion
    title: [Gaming Companion, 游戏陪玩]
    aliases: [pro gaming partner, paid gaming teammate, 陪玩, 陪玩师, 电竞陪练]
    task:
      - [agreeing on a session plan with a player, 与下单玩家商定陪玩内容]
      - [guiding a beginner through a match, 带新手玩家打完一局]
      - [keeping voice chat lively during a game, 在游戏语音中活跃气氛]
      - [reviewing a lost match with a client, 陪客户复盘输掉的对局]
    problem:
      - [a client losing their temper after a losing streak, 客户连输几局后发脾气]
      - [a client asking to pay outside the platform, 客户要求绕开平台私下转账]
      - [a dropped connection in a ranked match, 排位赛打到一半掉线]
    tool:
      - [a session booking platform, 陪玩接单平台]
      - [team voice chat software, 开黑语音软件]
      - [a game statistics tracker, 战绩查询工具]
