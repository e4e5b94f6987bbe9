family: early-childhood-and-special-education
industry: education
competencies: [professional_knowledge, communication, attention_to_detail, adaptability, teamwork]
keyTerms:
  en: [development, play, observation, routine, safety, individual, family, environment, language, behaviour, independence, inclusion, support, encouragement]
  zh: [发展, 游戏, 观察, 常规, 安全, 个别化, 家长, 环境, 语言, 行为, 自理, 融合, 支持, 鼓励]
questions:
  - competency: professional_knowledge
    en: How do you work out a child's current stage of development?
    zh: 你怎样判断一个孩子目前的发展水平？
  - competency: professional_knowledge
    en: How do you use play to help a child learn?
    zh: 你怎样借助游戏促进孩子学习？
  - competency: professional_knowledge
    en: How do you help a child do more for themselves?
    zh: 你怎样帮助孩子学会自己的事情自己做？
  - competency: communication
    en: How do you tell parents about a concern with their child's development?
    zh: 发现孩子的发展可能有问题，你会怎样告诉家长？
  - competency: communication
    en: How do you understand a child who cannot say what they need?
    zh: 孩子说不出自己的需要，你怎样理解对方？
  - competency: communication
    en: A child is hurt while in your care. How do you tell the family?
    zh: 孩子在你照看时受了伤，你会怎样和家长沟通？
  - competency: attention_to_detail
    en: What do you check in a room before the children arrive?
    zh: 孩子到来之前，你会检查教室的哪些地方？
  - competency: attention_to_detail
    en: How do you keep track of every child when moving between activities?
    zh: 活动转换时，你怎样保证每个孩子都在视线之内？
  - competency: attention_to_detail
    en: Tell me about a small change in a child that you were the first to notice.
    zh: 请讲一次你最先留意到孩子细微变化的经历。
  - competency: adaptability
    en: A child has a meltdown in the middle of an activity. What do you do?
    zh: 活动中有孩子突然情绪崩溃，你会怎么做？
  - competency: adaptability
    en: The children show no interest in what you prepared. How do you adjust?
    zh: 孩子对你准备的内容毫无兴趣，你会怎样调整？
  - competency: adaptability
    en: How do you help a child cope with a sudden change of routine?
    zh: 日常安排突然改变时，你怎样帮助孩子适应？
  - competency: teamwork
    en: How do you keep the adults around a child consistent in their approach?
    zh: 你怎样让孩子身边的大人做法保持一致？
  - competency: teamwork
    en: You see a colleague handle a child roughly. What do you do?
    zh: 你看到同事粗暴对待孩子，会怎么做？
  - competency: teamwork
    en: How do you share the work with colleagues at the busiest time of day?
    zh: 一天中最忙的时候，你怎样和同事分工配合？
positions:
  - code: kindergarten-teacher
    title: [Kindergarten Teacher, 幼儿园教师]
    aliases: [preschool teacher, nursery teacher, early years practitioner, early childhood educator, 幼师, 幼儿园老师, 幼教, 主班老师]
    task:
      - [setting up learning corners, 创设班级活动区角]
      - [leading circle time, 组织集体教学活动]
      - [planning a theme from children's interests, 根据幼儿兴趣生成主题活动]
      - [preparing children for primary school, 开展幼小衔接活动]
    problem:
      - [a new child crying at drop-off, 新生入园哭闹不止]
      - [children fighting over a toy, 幼儿争抢玩具]
      - [parents demanding early academic drills, 家长要求提前教写字算术]
    tool:
      - [the early learning and development guidelines, 儿童学习与发展指南]
      - [learning stories, 学习故事记录法]
      - [loose parts for play, 低结构游戏材料]
  - code: childcare-assistant
    title: [Childcare Assistant, 保育员]
    aliases: [nursery assistant, childcare worker, nursery nurse, daycare worker, lunchtime supervisor, preschool assistant, creche worker, 保育师, 保育老师, 幼儿园阿姨]
    task:
      - [serving meals to young children, 照顾幼儿进餐]
      - [supervising nap time, 看护幼儿午睡]
      - [disinfecting toys and cups, 给玩具和水杯消毒]
      - [teaching children to wash their hands, 教幼儿正确洗手]
    problem:
      - [a child wetting their pants, 幼儿尿湿裤子]
      - [a child vomiting in the classroom, 幼儿在教室呕吐]
      - [a child who refuses vegetables, 幼儿挑食不吃蔬菜]
    tool:
      - [a nursery disinfection log, 班级消毒记录表]
      - [an ultraviolet disinfection lamp, 紫外线消毒灯]
      - [a nap check sheet, 午睡巡查记录]
  - code: daycare-teacher
    title: [Daycare Teacher, 托育老师]
    aliases: [infant and toddler teacher, daycare worker, 托班老师, 托育师, 托儿所老师]
    task:
      - [settling a toddler into daycare, 帮助幼儿度过入托适应期]
      - [supporting toilet training in a group, 在托班里引导如厕训练]
      - [following different babies' daily rhythms, 照顾作息不同的婴幼儿]
      - [encouraging first words during care routines, 在照护中引导宝宝开口]
    problem:
      - [a toddler who bites others, 托班幼儿咬人]
      - [a toddler choking on a snack, 幼儿吃点心时噎住]
      - [a toddler clinging to one carer, 幼儿只黏一位老师]
    tool:
      - [a daily infant care report, 婴幼儿一日照护记录]
      - [responsive caregiving, 回应性照护方法]
      - [a comfort object, 安抚物]
  - code: early-learning-instructor
    title: [Early Learning Instructor, 早教老师]
    aliases: [parent-child class teacher, early education teacher, 早教师, 早教指导师, 亲子老师]
    task:
      - [leading a parent-and-baby class, 带一节亲子课]
      - [designing sensory play for babies, 为宝宝设计感官游戏]
      - [explaining an activity's purpose to parents, 向家长讲解活动目的]
      - [suggesting games to continue at home, 布置家庭延伸游戏]
    problem:
      - [a parent on their phone throughout class, 家长上课一直看手机]
      - [parents comparing their babies, 家长互相比较宝宝]
      - [a toddler wandering away from the circle, 宝宝上课到处乱跑]
    tool:
      - [hand puppets, 手偶]
      - [a developmental milestone checklist, 发育里程碑对照表]
      - [finger rhymes, 手指谣]
  - code: montessori-teacher
    title: [Montessori Teacher, 蒙氏老师]
    aliases: [Montessori guide, Montessori directress, 蒙台梭利教师, 蒙氏主教]
    task:
      - [presenting a practical life activity, 示范日常生活工作]
      - [protecting a long work cycle, 维护连续的工作周期]
      - [guiding a mixed-age Montessori class, 带蒙氏混龄班]
      - [responding to a sensitive period, 顺应孩子的敏感期提供工作]
    problem:
      - [a child choosing the same work every day, 孩子每天只选同一份工作]
      - [Montessori materials being used as toys, 孩子把蒙氏教具当玩具乱用]
      - [a child interrupting others' concentration, 孩子打断别人的专注]
    tool:
      - [the pink tower, 粉红塔]
      - [the golden beads, 金色串珠]
      - [the three-period lesson, 三段式教学法]
  - code: kindergarten-director
    title: [Kindergarten Director, 幼儿园园长]
    aliases: [preschool director, nursery manager, 园长, 执行园长, 保教主任, 托育园长]
    competencies: [professional_knowledge, communication, attention_to_detail, adaptability, teamwork, leadership]
    task:
      - [building a kindergarten's own curriculum, 建设园本课程]
      - [coaching a new preschool teacher, 指导新入职的幼师]
      - [planning kindergarten enrolment, 制定幼儿园招生计划]
      - [inspecting kindergarten meals, 检查幼儿园膳食]
    problem:
      - [a parent demanding classroom camera footage, 家长要求调看班级监控]
      - [an outbreak of hand foot and mouth disease, 园内暴发手足口病]
      - [kindergarten places going unfilled, 幼儿园生源不足]
    tool:
      - [a preschool quality rating scale, 保教质量评估指南]
      - [child pickup cards, 幼儿接送卡]
      - [a kindergarten parent survey, 幼儿园家长问卷]
  - code: preschool-english-teacher
    title: [Preschool English Teacher, 幼儿英语老师]
    aliases: [kindergarten English teacher, bilingual preschool teacher, 幼儿园英语老师, 双语幼师, 英语启蒙老师]
    task:
      - [teaching English through action songs, 用动作儿歌教英语]
      - [telling a story in simple English, 用简单的英语讲故事]
      - [weaving English into daily routines, 把英语融入一日生活]
      - [rehearsing a preschool English play, 排练幼儿英语短剧]
    problem:
      - [a child in a long silent period, 孩子长期只听不说英语]
      - [parents testing word lists at home, 家长回家考孩子单词]
      - [children overexcited by a language game, 英语游戏让孩子兴奋失控]
    tool:
      - [total physical response, 全身反应教学法]
      - [picture flashcards, 图片闪卡]
      - [English big books, 英文大书]
  - code: special-education-teacher
    title: [Special Education Teacher, 特殊教育教师]
    aliases: [SEN teacher, special needs teacher, SENCO, 特教老师, 特教, 培智老师]
    task:
      - [writing individual learning goals, 为特殊学生制定个别化目标]
      - [teaching shopping skills, 教特殊学生购物]
      - [adapting a lesson for intellectual disability, 为智力障碍学生改编课程]
      - [teaching a homebound student, 为重度障碍学生送教上门]
    problem:
      - [a student hitting their own head, 学生拍打自己的头部]
      - [a learned skill disappearing after holidays, 假期后学生技能退步]
      - [a student having a seizure in class, 学生上课时癫痫发作]
    tool:
      - [an individualised education plan, 个别化教育计划]
      - [step-by-step task analysis, 任务分析法]
      - [an adaptive behaviour scale, 适应行为量表]
  - code: autism-intervention-teacher
    title: [Autism Intervention Teacher, 孤独症康复教师]
    aliases: [ABA therapist, behavior technician, RBT, BCBA, 自闭症康复老师, ABA老师, 行为干预师]
    task:
      - [teaching a child to make requests, 教孩子主动提要求]
      - [building joint attention, 训练孩子的共同注意]
      - [finding the function of a behaviour, 分析问题行为的功能]
      - [fading prompts, 逐步撤除辅助]
    problem:
      - [a reinforcer losing its appeal, 强化物失去吸引力]
      - [a skill not carrying over to home, 技能无法泛化到家里]
      - [a child only echoing questions, 孩子只会重复别人的问话]
    tool:
      - [the VB-MAPP assessment, VB-MAPP评估]
      - [a picture exchange system, 图片交换沟通系统]
      - [an ABC behaviour record, ABC行为记录表]
  - code: inclusion-support-teacher
    title: [Inclusion Support Teacher, 融合教育老师]
    aliases: [shadow teacher, resource teacher, special education aide, classroom assistant, teacher's aide, paraprofessional, SEN teaching assistant, 影子老师, 资源教师, 陪读老师]
    task:
      - [supporting a pupil in a mainstream lesson, 在普通课堂辅助特需学生]
      - [helping a pupil join playground games, 帮特需学生加入同伴游戏]
      - [arranging exam accommodations, 为特需学生安排考试便利]
      - [withdrawing one-to-one support gradually, 逐步退出一对一陪读]
    problem:
      - [other parents objecting to an included pupil, 其他家长反对特需学生随班]
      - [a class teacher leaving everything to the aide, 任课老师把孩子全推给陪读]
      - [a pupil shouting out in a mainstream class, 特需学生在课堂上喊叫]
    tool:
      - [a visual timetable, 视觉日程表]
      - [social stories, 社交故事]
      - [a school resource room, 资源教室]
  - code: teacher-of-the-deaf
    title: [Teacher of the Deaf, 听障教育教师]
    aliases: [deaf education teacher, auditory-verbal teacher, 聋校老师, 听障康复老师, 手语老师]
    task:
      - [training listening after a cochlear implant, 为植入耳蜗的孩子做听觉训练]
      - [teaching written grammar to deaf pupils, 教听障学生书面语法]
      - [explaining abstract ideas in sign, 用手语讲解抽象概念]
      - [arranging a classroom for deaf learners, 为听障学生布置教室]
    problem:
      - [a child pulling off their hearing devices, 孩子总摘掉助听设备]
      - [a deaf pupil pretending to understand, 听障学生不懂装懂]
      - [a family that cannot sign with their child, 家人不会用手语和孩子交流]
    tool:
      - [the Ling six-sound test, 林氏六音测试]
      - [a remote microphone system, 无线调频辅听系统]
      - [a sign language dictionary, 通用手语词典]
  - code: teacher-of-the-visually-impaired
    title: [Teacher of the Visually Impaired, 视障教育教师]
    aliases: [braille teacher, orientation and mobility instructor, 盲校老师, 盲文老师, 定向行走训练师]
    task:
      - [teaching braille reading, 教学生摸读盲文]
      - [teaching a route with a white cane, 教学生持盲杖行走]
      - [making tactile diagrams, 制作触觉图形教具]
      - [assessing functional vision, 评估学生的功能性视力]
    problem:
      - [a blind pupil afraid to move alone, 盲生不敢独自走动]
      - [a low-vision pupil rejecting braille, 低视力学生抗拒学盲文]
      - [accessible textbooks arriving late, 盲文教材迟迟不到]
    tool:
      - [a braille writer, 盲文打字机]
      - [a screen reader for students, 学生用读屏软件]
      - [a video magnifier, 电子助视器]
  - code: sensory-integration-trainer
    title: [Sensory Integration Trainer, 感统训练师]
    aliases: [sensory integration teacher, sensory gym coach, 感统老师, 感统教练, 专注力训练师]
    task:
      - [assessing a child's sensory responses, 评估孩子的感觉反应]
      - [designing a balance obstacle course, 设计平衡障碍路线]
      - [easing a child into messy textures, 引导孩子接受不同触感]
      - [training two-handed coordination, 训练孩子的双侧协调]
    problem:
      - [a child turning pale after spinning, 孩子旋转后脸色发白]
      - [a child terrified of leaving the ground, 孩子害怕双脚离地]
      - [parents expecting training to fix grades, 家长指望感统训练提高成绩]
    tool:
      - [a platform swing, 平板秋千]
      - [a scooter board, 感统滑板车]
      - [a sensory profile questionnaire, 感觉统合评定量表]
  - code: learning-support-specialist
    title: [Learning Support Specialist, 学习困难辅导师]
    aliases: [dyslexia tutor, learning disabilities teacher, 读写障碍老师, 学习能力训练师]
    task:
      - [screening a child for reading difficulty, 筛查孩子的阅读困难]
      - [building reading fluency, 训练孩子的阅读流畅性]
      - [teaching a child to organise schoolwork, 教孩子管理学习任务]
      - [supporting a child with dyscalculia, 辅导有计算障碍的孩子]
    problem:
      - [a child convinced that they are stupid, 孩子认定自己很笨]
      - [adults mistaking difficulty for laziness, 大人把学习困难当成偷懒]
      - [persistent reversals in writing, 孩子写字总是左右颠倒]
    tool:
      - [multisensory literacy teaching, 多感官识字法]
      - [a running reading record, 朗读错误记录表]
      - [a visual timer, 可视化计时器]
  - code: picture-book-teacher
    title: [Picture Book Teacher, 绘本老师]
    aliases: [storytime leader, children's reading teacher, 绘本讲师, 绘本馆老师, 阅读指导师]
    task:
      - [reading a picture book aloud, 给孩子讲读绘本]
      - [choosing books for different stages, 为不同阶段的孩子选书]
      - [exploring a wordless book, 带孩子读无字书]
      - [designing a craft that extends a story, 设计绘本延伸手工]
    problem:
      - [a child shouting out the ending, 孩子抢着说出故事结局]
      - [a child frightened by a story, 孩子被故事情节吓到]
      - [parents caring only about word recognition, 家长只关心孩子认了多少字]
    tool:
      - [dialogic reading, 对话式阅读法]
      - [a story map, 故事地图]
      - [a felt storyboard, 毛毡故事板]
