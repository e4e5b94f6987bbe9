family: performing-arts
industry: media
competencies: [professional_knowledge, teamwork, adaptability, learning, communication]
keyTerms:
  en: [rehearsal, audience, stage, cue, timing, rhythm, expression, technique, practice, ensemble, repertoire, tour, interpretation, feedback]
  zh: [排练, 观众, 舞台, 走台, 节奏, 表现力, 基本功, 练习, 配合, 作品, 巡演, 情绪, 临场, 复盘]
questions:
  - competency: professional_knowledge
    en: Tell me about the production or performance that best shows what you can do.
    zh: 讲讲最能代表你水平的一次演出或一部作品。
  - competency: professional_knowledge
    en: How do you prepare from receiving new material to the day it meets an audience?
    zh: 从拿到新作品到正式面对观众，你是怎么准备的？
  - competency: professional_knowledge
    en: How do you tell a technically correct performance from a moving one?
    zh: 技术上没毛病的表演和真正打动人的表演，你觉得差别在哪里？
  - competency: teamwork
    en: A colleague keeps coming to rehearsal unprepared. What do you do?
    zh: 有同事总是不做准备就来排练，你会怎么做？
  - competency: teamwork
    en: How do you do your best work when the spotlight belongs to someone else?
    zh: 焦点在别人身上时，你怎么把自己的部分做到最好？
  - competency: teamwork
    en: How do you build trust quickly with people you are working with for one show only?
    zh: 和只合作一场的人，你怎么迅速建立默契？
  - competency: adaptability
    en: Something goes visibly wrong in front of an audience. What do you do in the next ten seconds?
    zh: 当着观众出了明显的差错，接下来十秒你会怎么做？
  - competency: adaptability
    en: You arrive at a venue and find half the space and time you were promised. How do you adapt?
    zh: 到了现场，场地和时间都只有说好的一半，你怎么调整？
  - competency: adaptability
    en: You must step into a production at one day's notice. How do you get ready?
    zh: 只提前一天通知你加入一场演出，你怎么准备？
  - competency: learning
    en: What are you working to improve in your craft at the moment, and how?
    zh: 你目前在专业上重点提升什么？是怎么练的？
  - competency: learning
    en: What did you take from an audition or project that you did not get?
    zh: 一次落选或没争取到的项目，让你学到了什么？
  - competency: learning
    en: How do you review your own work after a show?
    zh: 演出结束后，你怎么复盘自己的表现？
  - competency: communication
    en: You and the director understand a piece very differently. How do you discuss it?
    zh: 你和导演对作品的理解很不一样，你会怎么沟通？
  - competency: communication
    en: How do you give a sensitive colleague an honest note?
    zh: 面对比较敏感的同事，你怎么提出真实的意见？
  - competency: communication
    en: What do you settle with an organiser before accepting a booking?
    zh: 接一场演出之前，你会和主办方谈清楚哪些事？
positions:
  - code: actor
    title: [Actor, 演员]
    aliases: [actress, stage actor, film extra, acting, 话剧演员, 短剧演员, 影视演员, 群演]
    task:
      - [building a character from a script, 根据剧本塑造人物]
      - [learning a long monologue, 背熟大段独白]
      - [recording an audition tape, 录制试戏片段]
      - [playing scenes out of story order, 跳着场次拍戏]
    problem:
      - [a line forgotten on stage, 在台上忘词]
      - [a scene partner going off script, 对手演员不按剧本演]
      - [emotion fading after many takes, 连拍多条后情绪出不来]
    tool:
      - [the Stanislavski system, 斯坦尼斯拉夫斯基体系]
      - [diction exercises, 台词基本功练习]
      - [floor marks on set, 片场走位标记]
  - code: singer
    title: [Singer, 歌手]
    aliases: [vocalist, choir singer, rapper, 驻唱歌手, 声乐演员, 合唱队员, 唱歌主播]
    task:
      - [warming up the voice, 在演出前开嗓]
      - [choosing keys and songs for a set, 为一场演出选歌定调]
      - [singing harmony, 演唱和声声部]
      - [moving smoothly between registers, 平顺地转换声区]
    problem:
      - [a stage mix that buries the vocal, 台上听不到自己的声音]
      - [a crack on a high note, 高音处破音]
      - [a request for an unfamiliar song, 客人点了不会唱的歌]
    tool:
      - [in-ear monitors, 入耳式监听]
      - [a handheld vocal microphone, 手持人声话筒]
      - [breath support exercises, 气息练习法]
  - code: musician
    title: [Musician, 乐手]
    aliases: [instrumentalist, orchestra player, guitarist, pianist, drummer, violinist, 演奏员, 乐队乐手, 钢琴伴奏, 吉他手]
    task:
      - [sight-reading a new part, 视奏新分谱]
      - [practising a difficult passage, 攻克高难度乐段]
      - [following a conductor's tempo changes, 跟随指挥的速度变化]
      - [accompanying a soloist, 为独奏或独唱伴奏]
    problem:
      - [an instrument going out of tune mid-concert, 演出中乐器跑音]
      - [an ensemble rushing the tempo, 合奏越奏越快]
      - [a missed entry after a long rest, 长休止后进错拍]
    tool:
      - [a clip-on tuner, 夹式调音器]
      - [a marked-up score, 做了标记的乐谱]
      - [practice recordings, 练琴录音]
  - code: dancer
    title: [Dancer, 舞蹈演员]
    aliases: [dance performer, backup dancer, 舞者, 伴舞, 舞蹈队员, 舞蹈主播]
    task:
      - [picking up choreography quickly, 快速扒舞记动作]
      - [holding formation in a group piece, 在群舞中保持队形]
      - [rehearsing a partner lift, 排练双人托举]
      - [making a quick costume change, 在幕间抢装]
    problem:
      - [a slippery stage floor, 舞台地面打滑]
      - [music cutting out mid-dance, 跳到一半音乐中断]
      - [a costume coming loose on stage, 服装在台上松脱]
    tool:
      - [a daily barre routine, 每日把杆组合]
      - [rehearsal video playback, 排练录像]
      - [the eight-count method, 八拍记忆法]
  - code: choreographer
    title: [Choreographer, 编舞]
    aliases: [dance director, dance maker, 舞蹈编导, 编舞师, 排舞老师]
    task:
      - [developing a movement motif, 发展舞蹈主题动作]
      - [designing formation changes, 设计队形变换]
      - [setting a routine on non-dancers, 给零基础的人排舞]
      - [restaging a dance for the camera, 为镜头重新编排舞蹈]
    problem:
      - [a cast with very uneven ability, 舞者水平参差不齐]
      - [music shortened after the dance is set, 舞排好后音乐被删减]
      - [a principal dancer dropping out, 领舞临时退出]
    tool:
      - [formation charts, 舞蹈队形图]
      - [Laban movement analysis, 拉班动作分析]
      - [structured improvisation, 命题即兴法]
  - code: master-of-ceremonies
    title: [Master of Ceremonies, 司仪]
    aliases: [emcee, event host, MC, presenter, host, 主持人, 婚礼主持, 活动主持]
    task:
      - [writing links between programme items, 撰写节目串词]
      - [warming up a quiet room, 给冷清的现场暖场]
      - [hosting a wedding ceremony, 主持婚礼仪式]
      - [running a prize draw on stage, 主持抽奖环节]
    problem:
      - [the next act not being ready, 下一个节目没准备好]
      - [a dignitary introduced with the wrong title, 介绍嘉宾时报错头衔]
      - [a tipsy guest grabbing the microphone, 喝多的宾客抢话筒]
    tool:
      - [a host's prompt cards, 主持手卡]
      - [a guest introduction list, 嘉宾介绍名单]
      - [a library of music stings, 主持垫乐库]
  - code: voice-actor
    title: [Voice Actor, 配音演员]
    aliases: [voice-over artist, audiobook narrator, 配音员, 配音, 有声书主播, CV]
    task:
      - [finding a voice for a character, 为角色设计声线]
      - [dubbing to lip movements, 对着口型配音]
      - [narrating a book with many characters, 演播多角色有声书]
      - [reading an advert to an exact length, 按规定秒数录广告]
    problem:
      - [mouth clicks in a recording, 录音里有口水音]
      - [pickups that do not match the original, 补录与原音接不上]
      - [a read that sounds like reciting, 配音听起来像念稿]
    tool:
      - [a condenser microphone and pop filter, 电容麦和防喷罩]
      - [a home vocal booth, 家用隔音棚]
      - [a timecoded dubbing script, 带时间码的配音台本]
  - code: fashion-model
    title: [Fashion Model, 模特]
    aliases: [model, fit model, 平面模特, 服装模特, 试衣模特, 淘宝模特]
    task:
      - [walking a runway, 走T台]
      - [varying poses for a catalogue shoot, 为服装拍摄连续变换姿势]
      - [showing how a garment moves, 展现服装的版型和动感]
      - [giving fit feedback to a designer, 向设计师反馈试穿感受]
    problem:
      - [runway shoes that do not fit, 秀鞋不合脚]
      - [photos used beyond the agreed term, 照片被超期使用]
      - [a hundred outfits to shoot in a day, 一天要拍上百套衣服]
    tool:
      - [a comp card, 模卡]
      - [a model release, 肖像授权书]
      - [a show running order board, 秀场出场顺序板]
  - code: composer-and-arranger
    title: [Composer and Arranger, 作曲编曲师]
    aliases: [music producer, songwriter, 编曲, 作曲, 音乐制作人, 配乐师]
    task:
      - [developing a melody into a full song, 把旋律动机写成完整的歌]
      - [scoring music to picture, 为画面配乐]
      - [arranging for strings, 编写弦乐声部]
      - [directing a singer's recording session, 为歌手监棚]
    problem:
      - [a tune too close to an existing song, 旋律与已有歌曲雷同]
      - [a client attached to the temp track, 甲方只认参考曲]
      - [a chorus that fails to lift, 副歌推不上去]
    tool:
      - [a digital audio workstation, 编曲宿主软件]
      - [orchestral sample libraries, 管弦乐音源]
      - [notation software, 打谱软件]
  - code: sound-engineer
    title: [Sound Engineer, 音响师]
    aliases: [audio engineer, live sound technician, AV technician, sound designer, 调音师, 混音师, 录音师, 音控]
    task:
      - [running a band's sound check, 给乐队试音]
      - [tuning a PA to the room, 按场地调试扩声系统]
      - [mixing vocals over a loud band, 平衡人声与乐队]
      - [coordinating wireless microphone frequencies, 规划无线话筒频率]
    problem:
      - [feedback howling during a show, 演出中话筒啸叫]
      - [a hum in the speakers, 音箱里有电流声]
      - [muddy sound in the back rows, 后排声音浑浊]
    tool:
      - [a digital mixing console, 数字调音台]
      - [an acoustic analyser such as Smaart, Smaart声学测量软件]
      - [compressors and gates, 压缩器和噪声门]
  - code: stage-lighting-technician
    title: [Stage Lighting Technician, 舞台灯光师]
    aliases: [lighting designer, lighting operator, 灯光师, 灯控师, 演出灯光, 灯光编程]
    task:
      - [programming lighting cues, 编写灯光程序]
      - [hanging and focusing lamps, 装灯并对光]
      - [patching fixture addresses, 给灯具配接地址码]
      - [improvising lights for a live band, 为现场乐队即兴控光]
    problem:
      - [moving lights ignoring the console, 摇头灯不受控]
      - [a lighting circuit tripping mid-show, 演出中灯光回路跳闸]
      - [performers' faces left in shadow, 演员面光不足]
    tool:
      - [a grandMA console, MA灯光控台]
      - [a lighting plot, 灯位图]
      - [a DMX tester, DMX信号测试仪]
  - code: stage-manager
    title: [Stage Manager, 舞台监督]
    aliases: [production stage manager, stagehand, stage crew, roadie, 舞监, 舞台管理, 演出统筹, 催场]
    competencies: [professional_knowledge, teamwork, adaptability, learning, communication, leadership]
    task:
      - [calling cues during a performance, 在演出中发出各项指令]
      - [running a technical rehearsal, 组织技术合成]
      - [planning a fast scene change, 安排快速换景]
      - [loading a touring show into a theatre, 组织巡演剧目装台]
    problem:
      - [a performer missing an entrance, 演员误场]
      - [scenery jamming in mid-move, 布景移动时卡住]
      - [an emergency that stops the show, 突发状况迫使演出中断]
    tool:
      - [a prompt book, 舞台提示本]
      - [backstage intercom headsets, 后台内通耳机]
      - [a nightly show report, 每场演出报告]
  - code: talent-agent
    title: [Talent Agent, 艺人经纪人]
    aliases: [artist manager, booking manager, 经纪人, 演出经纪, 主播经纪人, 艺人助理]
    task:
      - [planning a newcomer's career, 规划新人的发展路线]
      - [negotiating an appearance fee, 洽谈艺人出场费]
      - [pitching an artist for a role, 向剧组推荐艺人]
      - [scouting new performers, 发掘有潜力的新人]
    problem:
      - [an artist's remark causing a scandal, 艺人言论引发舆情]
      - [two bookings clashing, 两个通告撞期]
      - [a rising artist wanting to leave, 艺人走红后要求解约]
    tool:
      - [an artist management contract, 艺人经纪合约]
      - [an artist's press kit, 艺人资料包]
      - [a hospitality and technical rider, 演出接待和技术清单]
  - code: comedian
    title: [Comedian, 喜剧演员]
    aliases: [stand-up comedian, comedy writer, 脱口秀演员, 相声演员, 脱口秀编剧]
    task:
      - [turning an everyday annoyance into a joke, 把生活烦恼写成段子]
      - [testing material at an open mic, 在开放麦试段子]
      - [working the crowd, 和现场观众即兴互动]
      - [ordering jokes into a set, 把段子编排成整场]
    problem:
      - [a reliable joke getting silence, 一向管用的包袱没响]
      - [a heckler interrupting, 观众起哄打断表演]
      - [a clip causing offence out of context, 片段被断章取义引发争议]
    tool:
      - [the callback technique, 回扣技巧]
      - [a joke notebook, 段子素材本]
      - [the rule of three, 三番四抖]
  - code: chinese-opera-performer
    title: [Chinese Opera Performer, 戏曲演员]
    aliases: [Peking opera actor, traditional opera singer, 京剧演员, 越剧演员, 武生, 戏剧演员]
    task:
      - [learning a classic role from a master, 跟师傅学传统戏]
      - [polishing an aria, 打磨唱腔]
      - [applying opera makeup and headdress, 化戏妆并勒头]
      - [rehearsing a combat sequence, 排练武戏把子]
    problem:
      - [a headdress slipping on stage, 在台上掭头]
      - [singing falling out of step with the band, 演唱与乐队合不上板]
      - [a spear dropped during a fight scene, 开打时兵器脱手]
    tool:
      - [water sleeves, 水袖]
      - [percussion patterns, 锣鼓经]
      - [thick-soled stage boots, 厚底靴]
