family: rehabilitation
industry: healthcare
competencies: [professional_knowledge, planning, communication, customer_focus, problem_solving]
keyTerms:
  en: [assessment, function, goals, baseline, progress, exercise, independence, adherence, contraindication, outcome, caregiver, participation, safety, reassess]
  zh: [评定, 功能, 目标, 基线, 进展, 训练, 自理, 依从性, 禁忌证, 疗效, 家属, 参与, 安全, 复评]
questions:
  - competency: professional_knowledge
    en: What do you cover in a first functional assessment?
    zh: 初次功能评定时，你会关注哪些方面？
  - competency: professional_knowledge
    en: Which signs would make you stop a session straight away?
    zh: 出现哪些情况，你会立即中止治疗或训练？
  - competency: professional_knowledge
    en: How do you show that your intervention made a real difference?
    zh: 你怎样证明自己的干预确实有效？
  - competency: planning
    en: How do you turn a client's hopes into measurable goals?
    zh: 你怎样把服务对象的愿望变成可衡量的目标？
  - competency: planning
    en: Only a few visits are funded. How do you make the most of them?
    zh: 费用只够做几次，你怎样安排才最有效？
  - competency: planning
    en: How do you prepare a client to carry on without you?
    zh: 你怎样帮助服务对象在结束服务后继续坚持？
  - competency: communication
    en: A family asks whether there will be a full recovery, and it is unlikely. What do you say?
    zh: 家属问能否完全恢复，而希望不大，你会怎么说？
  - competency: communication
    en: How do you teach a caregiver to help without taking over?
    zh: 你怎样教家属适度帮忙而不包办？
  - competency: communication
    en: How do you raise it when you disagree with a referring doctor's plan?
    zh: 你不认同转介医生的方案时，会怎样提出？
  - competency: customer_focus
    en: How do you motivate someone who wants to give up on rehabilitation?
    zh: 服务对象想放弃康复，你怎样鼓励对方？
  - competency: customer_focus
    en: How do you fit your advice to a client's home and working life?
    zh: 你怎样让建议符合对方的家庭和工作实际？
  - competency: customer_focus
    en: How do you protect a client's dignity when they struggle with simple things?
    zh: 服务对象连简单的事都做不好时，你怎样维护对方的尊严？
  - competency: problem_solving
    en: Progress has stalled for several weeks. What do you review?
    zh: 康复进展停滞了几周，你会重新检查什么？
  - competency: problem_solving
    en: A client does well with you but not at home. How do you find out why?
    zh: 服务对象在你面前表现很好，回家却不行，你怎样找原因？
  - competency: problem_solving
    en: Tell me about a time you adapted a standard approach for an unusual case.
    zh: 请讲一次你为特殊个案调整常规方法的经历。
positions:
  - code: physical-therapist
    title: [Physical Therapist, 康复治疗师]
    aliases: [physiotherapist, physio, PT, therapist, 物理治疗师, 康复师, PT治疗师]
    task:
      - [retraining walking after a stroke, 训练卒中患者步行]
      - [mobilising a frozen shoulder, 为肩周炎患者做关节松动]
      - [progressing exercises after joint replacement, 安排关节置换术后的训练进阶]
      - [testing muscle strength by hand, 做徒手肌力检查]
    problem:
      - [a knee that stays stiff after surgery, 术后膝关节持续僵硬]
      - [dizziness on first standing, 患者初次站立时头晕]
      - [a patient afraid to bear weight, 患者不敢负重]
    tool:
      - [a goniometer, 关节量角器]
      - [the Berg Balance Scale, Berg平衡量表]
      - [a body-weight support treadmill, 减重步行训练仪]
  - code: occupational-therapist
    title: [Occupational Therapist, 作业治疗师]
    aliases: [OT, occupational therapy practitioner, OT治疗师, 职能治疗师]
    task:
      - [teaching one-handed dressing, 教偏瘫患者单手穿衣]
      - [assessing a home for adaptations, 评估居家环境改造需求]
      - [retraining kitchen skills, 训练患者恢复做饭能力]
      - [preparing a patient to return to work, 帮助患者做重返工作的准备]
    problem:
      - [a patient neglecting one side, 患者存在单侧忽略]
      - [relatives doing every task for a patient, 家属事事替患者代劳]
      - [a patient rejecting daily living aids, 患者排斥生活辅具]
    tool:
      - [the Barthel Index, Barthel指数]
      - [mirror therapy, 镜像疗法]
      - [activity analysis, 作业活动分析]
  - code: speech-therapist
    title: [Speech Therapist, 言语治疗师]
    aliases: [speech-language pathologist, SLP, ST治疗师, 语言康复师, 吞咽治疗师]
    task:
      - [assessing swallowing at the bedside, 做床旁吞咽评估]
      - [treating word-finding difficulty, 训练失语症患者找词]
      - [correcting a child's articulation, 矫正儿童构音障碍]
      - [treating a hoarse voice, 为声音嘶哑者做嗓音训练]
    problem:
      - [suspected silent aspiration, 患者疑似隐性误吸]
      - [a patient too frustrated to speak, 患者因受挫不肯开口]
      - [a family ignoring food texture advice, 家属不按建议调整食物性状]
    tool:
      - [the Western Aphasia Battery, 西方失语症成套测验]
      - [a picture communication board, 图片交流板]
      - [a video swallow study, 吞咽造影检查]
  - code: rehabilitation-physician
    title: [Rehabilitation Physician, 康复科医生]
    aliases: [physiatrist, rehab doctor, 康复医师, 康复医学科医生]
    task:
      - [writing a rehabilitation prescription, 开具康复处方]
      - [classifying a spinal cord injury, 评定脊髓损伤的平面和程度]
      - [injecting a spastic muscle, 为痉挛肌肉做注射治疗]
      - [chairing a rehabilitation team conference, 主持康复评定会]
    problem:
      - [autonomic dysreflexia, 患者自主神经反射异常]
      - [a deep vein clot during rehabilitation, 康复期间出现深静脉血栓]
      - [shoulder pain on the paralysed side, 患者偏瘫侧肩痛]
    tool:
      - [the ICF framework, ICF功能分类框架]
      - [the Modified Ashworth Scale, 改良Ashworth量表]
      - [a bladder diary, 排尿日记]
  - code: sports-rehabilitation-therapist
    title: [Sports Rehabilitation Therapist, 运动康复师]
    aliases: [athletic trainer, sports physio, 运动防护师, 队医, 体态康复师]
    task:
      - [rehabilitating an ACL reconstruction, 安排前交叉韧带术后康复]
      - [clearing an athlete to return to play, 评估运动员能否重返赛场]
      - [taping a sprained ankle, 为扭伤的脚踝贴扎]
      - [analysing a runner's knee pain, 分析跑者膝痛的原因]
    problem:
      - [a recurring hamstring strain, 腘绳肌反复拉伤]
      - [a coach rushing an injured player back, 教练催伤员提前复出]
      - [a suspected concussion on the field, 场上球员疑似脑震荡]
    tool:
      - [an isokinetic dynamometer, 等速肌力测试仪]
      - [a single-leg hop test, 单腿跳测试]
      - [blood flow restriction training, 血流限制训练]
  - code: pediatric-rehabilitation-therapist
    title: [Pediatric Rehabilitation Therapist, 儿童康复治疗师]
    aliases: [pediatric physiotherapist, children's therapist, 儿童康复师, 小儿康复师, 脑瘫康复师]
    task:
      - [assessing an infant's motor development, 评估婴儿的运动发育]
      - [training sitting balance in cerebral palsy, 训练脑瘫儿童坐位平衡]
      - [stretching an infant with torticollis, 为斜颈婴儿做牵伸]
      - [building motor practice into play, 把运动训练融入游戏]
    problem:
      - [a child crying through every therapy session, 孩子每次训练都哭闹]
      - [tightening muscles during a growth spurt, 孩子长高后肌肉挛缩加重]
      - [parents overtraining a child at home, 家长在家给孩子过度训练]
    tool:
      - [the Gross Motor Function Measure, 粗大运动功能测试量表]
      - [a pediatric standing frame, 儿童站立架]
      - [a therapy ball, Bobath球]
  - code: pelvic-floor-therapist
    title: [Pelvic Floor Therapist, 盆底康复师]
    aliases: [pelvic health physiotherapist, postnatal rehabilitation therapist, 产后康复师, 产康师]
    task:
      - [assessing pelvic floor strength, 评估盆底肌力]
      - [treating abdominal separation, 修复腹直肌分离]
      - [teaching a correct pelvic floor contraction, 教患者正确收缩盆底肌]
      - [releasing an overactive pelvic floor, 放松高张力的盆底肌]
    problem:
      - [leakage continuing after a treatment course, 疗程结束后仍然漏尿]
      - [a client embarrassed by an internal examination, 患者羞于接受盆底检查]
      - [worsening signs of prolapse, 脏器脱垂症状加重]
    tool:
      - [pelvic floor biofeedback, 盆底生物反馈仪]
      - [vaginal training weights, 盆底康复器]
      - [the Oxford strength scale, 牛津肌力分级]
  - code: respiratory-therapist
    title: [Respiratory Therapist, 呼吸治疗师]
    aliases: [RT, pulmonary rehabilitation therapist, 呼吸康复师, 肺康复治疗师]
    task:
      - [teaching airway clearance, 指导患者做气道廓清]
      - [running a spontaneous breathing trial, 实施自主呼吸试验]
      - [preparing to remove a tracheostomy tube, 为气切患者做拔管准备]
      - [training inspiratory muscles, 训练患者的吸气肌]
    problem:
      - [a patient fighting the ventilator, 患者出现人机对抗]
      - [a mucus plug blocking the airway, 痰栓堵塞气道]
      - [oxygen levels dropping during exercise, 患者训练时血氧下降]
    tool:
      - [a high-flow nasal cannula, 经鼻高流量氧疗仪]
      - [a cuff pressure gauge, 气囊测压表]
      - [a cough assist machine, 咳痰机]
  - code: cardiac-rehabilitation-therapist
    title: [Cardiac Rehabilitation Therapist, 心脏康复治疗师]
    aliases: [clinical exercise physiologist, cardiac rehab specialist, 心脏康复师, 运动处方师]
    task:
      - [setting exercise intensity after a stent, 为支架术后患者设定运动强度]
      - [stratifying cardiac exercise risk, 对心脏病患者做运动危险分层]
      - [getting a patient walking after bypass surgery, 带搭桥术后患者早期下床]
      - [designing resistance training for heart failure, 为心衰患者设计抗阻训练]
    problem:
      - [chest tightness on the exercise bike, 患者踏车时胸闷]
      - [a blunted heart rate on beta blockers, 患者服药后运动心率上不去]
      - [a heart patient afraid to exercise, 心脏病患者害怕运动]
    tool:
      - [a cardiopulmonary exercise test, 心肺运动试验]
      - [the Borg exertion scale, Borg自觉用力量表]
      - [the six-minute walk test, 六分钟步行试验]
  - code: prosthetist-and-orthotist
    title: [Prosthetist and Orthotist, 假肢矫形器师]
    aliases: [prosthetic technician, orthotist, 假肢技师, 矫形器师, 支具师]
    task:
      - [casting a residual limb, 为残肢取型]
      - [aligning a lower-limb prosthesis, 调整下肢假肢对线]
      - [fitting a scoliosis brace, 适配脊柱侧弯支具]
      - [making an ankle-foot orthosis, 制作踝足矫形器]
    problem:
      - [a socket rubbing the skin raw, 接受腔磨破皮肤]
      - [a shrinking residual limb, 残肢萎缩导致假肢松动]
      - [a teenager refusing to wear a brace, 青少年不肯佩戴支具]
    tool:
      - [a 3D limb scanner, 肢体三维扫描仪]
      - [a foot pressure plate, 足底压力测试板]
      - [a microprocessor knee, 智能假肢膝关节]
  - code: audiologist
    title: [Audiologist, 听力师]
    aliases: [hearing aid specialist, hearing aid dispenser, 助听器验配师, 听力技师, 验配师]
    task:
      - [testing pure-tone thresholds, 测定纯音听阈]
      - [programming a hearing aid, 调试助听器]
      - [taking an ear impression, 取耳印]
      - [testing hearing in an infant, 为婴儿做听力检测]
    problem:
      - [a hearing aid that whistles, 助听器出现啸叫]
      - [poor speech understanding in noise, 用户在嘈杂处听不清]
      - [inconsistent hearing test responses, 测听反应前后不一致]
    tool:
      - [a tympanometer, 声导抗仪]
      - [real-ear measurement, 真耳分析]
      - [auditory brainstem response testing, 听性脑干反应测试]
  - code: hand-therapist
    title: [Hand Therapist, 手功能治疗师]
    aliases: [hand rehabilitation therapist, upper limb therapist, 手康复治疗师, 手外伤康复师]
    task:
      - [mobilising a repaired flexor tendon, 指导屈肌腱术后早期活动]
      - [moulding a hand splint, 制作手部支具]
      - [retraining sensation after nerve repair, 做神经修复后的感觉再训练]
      - [softening a hand scar, 软化手部瘢痕]
    problem:
      - [a tendon stuck in scar tissue, 肌腱发生粘连]
      - [persistent swelling of the fingers, 手指持续肿胀]
      - [signs of complex regional pain, 出现复杂性区域疼痛征象]
    tool:
      - [a grip dynamometer, 握力计]
      - [sensory monofilaments, 单丝触觉测试工具]
      - [a nine-hole peg test, 九孔插板测试]
  - code: clinical-dietitian
    title: [Clinical Dietitian, 临床营养师]
    aliases: [dietitian, nutritionist, dietician, 营养师, 营养科医师, 注册营养师]
    task:
      - [calculating a patient's energy needs, 计算患者的能量需求]
      - [planning meals for a person with diabetes, 为糖尿病患者设计食谱]
      - [choosing a tube feeding formula, 选择肠内营养配方]
      - [taking a diet history, 做膳食调查]
    problem:
      - [signs of refeeding syndrome, 患者出现再喂养综合征]
      - [diarrhea on tube feeds, 患者管饲后腹泻]
      - [a patient following an extreme diet, 患者迷信极端饮食法]
    tool:
      - [the NRS 2002 screening tool, NRS2002营养风险筛查表]
      - [a body composition analyser, 人体成分分析仪]
      - [a food exchange list, 食物交换份表]
  - code: rehabilitation-assistant
    title: [Rehabilitation Assistant, 康复理疗技师]
    aliases: [physiotherapy assistant, PTA, physio assistant, therapy aide, 康复助理, 理疗技师, 物理因子治疗师]
    task:
      - [placing electrodes for electrotherapy, 为电疗患者放置电极]
      - [setting up neck traction, 给患者做颈椎牵引]
      - [applying paraffin wax treatment, 给患者做蜡疗]
      - [supervising prescribed exercises, 看护患者完成既定训练]
    problem:
      - [a skin burn after heat treatment, 热疗后皮肤烫伤]
      - [an undisclosed pacemaker before electrotherapy, 电疗前才得知患者有起搏器]
      - [increased pain after traction, 患者牵引后疼痛加重]
    tool:
      - [a medium-frequency stimulator, 中频电疗仪]
      - [a therapeutic ultrasound unit, 超声波治疗仪]
      - [a tilt table, 电动起立床]
  - code: music-therapist
    title: [Music Therapist, 音乐治疗师]
    aliases: [music therapy practitioner, neurologic music therapist, 音乐疗愈师, 音疗师]
    task:
      - [assessing a client's response to music, 评估来访者对音乐的反应]
      - [using rhythm to steady walking, 用节奏帮助患者稳定步态]
      - [leading a singing group for dementia, 带领失智老人歌唱小组]
      - [writing a song with a patient, 和患者一起创作歌曲]
    problem:
      - [a song triggering painful memories, 歌曲勾起患者的痛苦回忆]
      - [a client overwhelmed by sound, 来访者对声音过度敏感]
      - [staff treating therapy as entertainment, 同事把音乐治疗当成娱乐]
    tool:
      - [melodic intonation therapy, 旋律发音治疗]
      - [small percussion instruments, 小型打击乐器]
      - [clinical improvisation, 临床即兴演奏法]
  - code: chiropractor
    title: [Chiropractor, 整脊师]
    aliases: [osteopath, manual therapist, 脊椎矫正师, 正脊师, 体态矫正师]
    task:
      - [screening for risks before a spinal adjustment, 排查整脊手法的禁忌证]
      - [assessing spinal joint movement, 评估脊柱各节段的活动度]
      - [adjusting a stiff lower back, 用手法调整僵硬的腰椎]
      - [teaching posture exercises for desk workers, 教久坐人群做姿势训练]
    problem:
      - [a patient feeling dizzy after a neck adjustment, 患者在颈椎调整后头晕]
      - [back pain with new leg weakness, 腰痛患者新出现下肢无力]
      - [a patient expecting a cure in one visit, 患者指望调一次就痊愈]
    tool:
      - [a drop table, 顿压整脊床]
      - [a handheld adjusting instrument, 整脊枪]
      - [standing spinal X-rays, 站立位脊柱X光片]
