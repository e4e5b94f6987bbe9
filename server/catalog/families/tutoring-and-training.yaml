family: tutoring-and-training
industry: education
competencies: [professional_knowledge, communication, customer_focus, planning, results_orientation]
keyTerms:
  en: [goal, level, practice, feedback, demonstration, progress, motivation, plan, assessment, method, confidence, review, retention, outcome]
  zh: [目标, 水平, 练习, 反馈, 示范, 进步, 兴趣, 计划, 测评, 方法, 信心, 复习, 续课, 效果]
questions:
  - competency: professional_knowledge
    en: How do you find out a new learner's real level?
    zh: 你怎样摸清新学员的真实水平？
  - competency: professional_knowledge
    en: How do you break a hard skill into steps that can be learned?
    zh: 你怎样把难点拆成学得会的小步骤？
  - competency: professional_knowledge
    en: How do you balance explanation and practice in a session?
    zh: 一次课里，你怎样分配讲解和练习？
  - competency: communication
    en: A learner still does not understand after two explanations. What do you try?
    zh: 讲了两遍学员还是不懂，你会换什么办法？
  - competency: communication
    en: How do you give honest feedback without discouraging someone?
    zh: 你怎样如实指出问题又不打击学员？
  - competency: communication
    en: How do you report progress to the person who pays for the course?
    zh: 你怎样向付费的一方反馈学习进展？
  - competency: customer_focus
    en: How do you run a first session that makes people want to come back?
    zh: 你怎样上好第一次课，让学员愿意继续来？
  - competency: customer_focus
    en: A client is unhappy and wants to stop the course. What do you do?
    zh: 客户不满意，想中途停课，你会怎么做？
  - competency: customer_focus
    en: How do you win over a learner who was made to attend?
    zh: 学员是被要求来上课的，你怎样调动对方？
  - competency: planning
    en: How do you plan a course backwards from a learner's goal?
    zh: 你怎样从学员的目标倒推课程安排？
  - competency: planning
    en: How do you help someone catch up after missing several sessions?
    zh: 学员缺了几次课，你怎样帮对方补上？
  - competency: planning
    en: How do you plan practice between sessions?
    zh: 你怎样安排两次课之间的练习？
  - competency: results_orientation
    en: How do you measure whether your teaching has worked?
    zh: 你怎样衡量自己的教学是否见效？
  - competency: results_orientation
    en: Tell me about the learner who improved most with you, and what you did.
    zh: 请讲讲你带过进步最大的学员，你做了什么？
  - competency: results_orientation
    en: A client wants a result that is unrealistic in the time available. How do you respond?
    zh: 客户想在短时间内达到不现实的目标，你会怎么回应？
positions:
  - code: private-tutor
    title: [Private Tutor, 家教老师]
    aliases: [tutor, academic tutor, maths tutor, English tutor, tuition teacher, 家教, 一对一老师, 辅导老师, 补习老师]
    task:
      - [tracing a student's knowledge gaps, 查找学生的知识漏洞]
      - [tailoring a one-to-one lesson, 设计一对一辅导课]
      - [planning revision before a school exam, 安排学生的考前复习]
      - [teaching a student to check their own work, 教学生自己检查答案]
    problem:
      - [a student waiting to be given answers, 学生总等着老师给答案]
      - [a parent interrupting tutoring sessions, 家长频繁打断辅导]
      - [a method that differs from the school's, 解题方法与学校教的不同]
    tool:
      - [a diagnostic quiz, 摸底测试卷]
      - [a student's past test papers, 学生的历次试卷]
      - [a tutoring feedback sheet, 课后辅导反馈单]
  - code: after-school-care-teacher
    title: [After-School Care Teacher, 托管老师]
    aliases: [homework supervisor, after-school teacher, camp counselor, playworker, after school club assistant, 晚托老师, 作业辅导老师, 午托老师]
    task:
      - [collecting children from school, 到校门口接学生]
      - [supervising homework across several grades, 同时辅导多个年级的作业]
      - [checking dictation and recitation, 检查听写和背诵]
      - [occupying children who finish early, 安排先写完作业的孩子]
    problem:
      - [a child hiding homework assignments, 孩子瞒报作业]
      - [a child dawdling until pickup time, 孩子磨蹭到放学也写不完]
      - [an unknown adult collecting a child, 陌生人来托管班接孩子]
    tool:
      - [a homework checklist, 作业登记表]
      - [a pickup sign-out sheet, 托管接送签到表]
      - [the Pomodoro technique, 番茄钟学习法]
  - code: english-test-prep-teacher
    title: [English Test Prep Teacher, 雅思托福老师]
    aliases: [IELTS teacher, TOEFL instructor, 雅思老师, 托福老师, 出国英语老师]
    task:
      - [marking an IELTS essay, 批改雅思作文]
      - [running a mock speaking test, 组织口语模考]
      - [teaching note-taking for listening tests, 教听力考试的笔记方法]
      - [raising reading speed for a timed test, 提高学员的限时阅读速度]
    problem:
      - [a band score stuck at the same level, 学员分数长期卡在瓶颈]
      - [memorised speaking answers, 学员口语背稿痕迹重]
      - [a failed test just before an application deadline, 申请截止前学员仍未出分]
    tool:
      - [the IELTS band descriptors, 雅思评分标准]
      - [official TOEFL practice tests, 托福官方模考题]
      - [an academic word list, 学术词汇表]
  - code: foreign-language-instructor
    title: [Foreign Language Instructor, 外语培训老师]
    aliases: [language teacher, ESL teacher, Spanish teacher, French teacher, German teacher, TEFL teacher, 日语老师, 小语种老师, 口语老师, 外教]
    task:
      - [teaching a new sound system to adults, 教成人学外语发音]
      - [running a conversation class, 组织外语会话课]
      - [explaining polite and casual speech, 讲解敬语与日常用语的区别]
      - [preparing learners for a language level exam, 辅导外语等级考试]
    problem:
      - [errors carried over from the first language, 学员受母语干扰反复出错]
      - [one learner dominating the conversation, 一位学员抢走全部发言机会]
      - [working adults quitting after the basics, 在职学员入门后就放弃]
    tool:
      - [the CEFR levels, 欧洲语言共同参考框架]
      - [speech shadowing, 影子跟读法]
      - [spaced repetition cards, 间隔重复记忆卡]
  - code: mandarin-teacher
    title: [Mandarin Teacher, 对外汉语教师]
    aliases: [Chinese as a foreign language teacher, HSK teacher, 国际中文教师, 汉语老师, 中文老师]
    task:
      - [teaching the four tones, 教外国学员发四声]
      - [introducing Chinese characters, 给零基础学员教汉字]
      - [explaining the ba construction, 讲解把字句]
      - [teaching everyday Chinese through role play, 用情景对话教生活汉语]
    problem:
      - [a learner relying only on pinyin, 学员只依赖拼音]
      - [a cultural misunderstanding in class, 课堂上出现文化误解]
      - [a tricky question about near-synonyms, 学员追问近义词的区别]
    tool:
      - [the HSK syllabus, HSK考试大纲]
      - [radical cards, 偏旁部首卡片]
      - [a learner error corpus, 汉语中介语语料库]
  - code: piano-teacher
    title: [Piano Teacher, 钢琴老师]
    aliases: [instrument teacher, piano tutor, guitar teacher, music tutor, violin teacher, 钢琴教师, 钢琴陪练, 乐器老师]
    task:
      - [shaping a beginner's hand position, 纠正初学者的弹琴手型]
      - [teaching sight-reading, 训练学生视奏]
      - [preparing a student for a piano grade exam, 辅导钢琴考级]
      - [teaching pedalling and phrasing, 教踏板和乐句处理]
    problem:
      - [a child refusing to practise piano, 孩子不肯练琴]
      - [wrist tension during fast passages, 学生弹快速段落时手腕僵硬]
      - [a memory lapse at a recital, 学生演奏时忘谱]
    tool:
      - [a metronome, 节拍器]
      - [Czerny studies, 车尔尼练习曲]
      - [a piano practice diary, 练琴记录本]
  - code: singing-teacher
    title: [Singing Teacher, 声乐老师]
    aliases: [vocal coach, voice teacher, 声乐教师, 唱歌老师, 流行演唱老师]
    task:
      - [teaching breath support, 教学员用气息支撑]
      - [smoothing the break between registers, 帮学员过渡换声区]
      - [choosing songs for a student's voice, 按嗓音条件为学员选曲]
      - [training pitch accuracy, 训练学员的音准]
    problem:
      - [a student straining for high notes, 学员挤着嗓子唱高音]
      - [hoarseness after singing practice, 学员练唱后声音嘶哑]
      - [a student imitating a singer's bad habits, 学员模仿歌手的不良习惯]
    tool:
      - [lip trills, 唇颤音练习]
      - [vocal warm-up scales, 练声音阶]
      - [playback of lesson recordings, 课堂录音回放]
  - code: dance-teacher
    title: [Dance Teacher, 舞蹈老师]
    aliases: [dance instructor, ballet teacher, 舞蹈教师, 中国舞老师, 街舞老师, 少儿舞蹈老师]
    task:
      - [building flexibility safely, 安全地训练学员的软开度]
      - [breaking down a dance combination, 分解教授舞蹈组合]
      - [choreographing a student showcase, 为学员编排汇报节目]
      - [teaching turns, 教学员做旋转动作]
    problem:
      - [back pain after a backbend, 学员下腰后喊腰疼]
      - [a parent demanding a front-row spot, 家长要求孩子站中心位]
      - [a dancer who cannot find the beat, 学员总踩不准拍子]
    tool:
      - [a ballet barre, 把杆]
      - [a graded dance syllabus, 舞蹈考级教材]
      - [mirror demonstration, 镜面示范法]
  - code: drawing-instructor
    title: [Drawing Instructor, 画室老师]
    aliases: [studio art tutor, painting teacher, 少儿美术老师, 绘画老师, 素描老师, 美术培训老师]
    task:
      - [teaching light and shade in sketching, 教素描的明暗关系]
      - [giving a painting demonstration, 给学员做绘画示范]
      - [critiquing a wall of student drawings, 集中点评学员的画作]
      - [coaching for an art entrance exam, 辅导美术艺考]
    problem:
      - [drawings with persistently wrong proportions, 学员起形总不准]
      - [parents judging pictures only by likeness, 家长只看画得像不像]
      - [muddy colours in student paintings, 学员画面颜色发脏]
    tool:
      - [plaster geometric forms, 石膏几何体]
      - [a still life arrangement, 静物组合]
      - [timed gesture sketches, 限时速写练习]
  - code: calligraphy-teacher
    title: [Calligraphy Teacher, 书法老师]
    aliases: [handwriting teacher, calligraphy instructor, 书法教师, 硬笔书法老师, 练字老师]
    task:
      - [correcting a student's grip and posture, 纠正学员的握笔和坐姿]
      - [demonstrating basic brush strokes, 示范基本笔画]
      - [explaining character structure, 讲解汉字的间架结构]
      - [guiding a finished calligraphy piece, 指导学员完成书法作品]
    problem:
      - [neat practice sheets but messy homework, 学员练字工整而作业潦草]
      - [a student bored by repeating strokes, 学员厌烦反复练笔画]
      - [shaky brush lines, 学员运笔发抖]
    tool:
      - [classic calligraphy copybooks, 经典碑帖]
      - [a character practice grid, 米字格]
      - [the eight principles of yong, 永字八法]
  - code: kids-coding-teacher
    title: [Kids Coding Teacher, 少儿编程老师]
    aliases: [coding instructor, robotics teacher, 编程老师, 机器人老师, 乐高老师]
    task:
      - [explaining variables to children, 给孩子讲变量]
      - [guiding a child's first game project, 带孩子做第一个游戏作品]
      - [teaching children to debug, 教孩子自己调试程序]
      - [coaching a robotics competition team, 带队参加机器人比赛]
    problem:
      - [a child copying blocks without understanding, 孩子只会照抄积木代码]
      - [a robot failing just before a contest, 机器人赛前失灵]
      - [a child struggling to move to typed code, 孩子转学代码语言跟不上]
    tool:
      - [Scratch, Scratch软件]
      - [a programmable brick kit, 可编程积木套件]
      - [a pocket-sized coding board, 掌上编程开发板]
  - code: corporate-trainer
    title: [Corporate Trainer, 企业培训讲师]
    aliases: [trainer, workshop facilitator, instructor, 培训讲师, 培训师, 内训师]
    task:
      - [interviewing managers before a workshop, 在课前访谈业务主管]
      - [turning a company's stories into teaching cases, 把企业实例写成教学案例]
      - [debriefing a role play, 带学员复盘角色演练]
      - [opening a full-day workshop, 为全天的工作坊开场]
    problem:
      - [a veteran employee challenging the trainer, 资深学员当场挑战讲师]
      - [a room losing energy after lunch, 午后学员昏昏欲睡]
      - [a workshop cut to half its length, 培训时间临时砍半]
    tool:
      - [a facilitator guide, 讲师手册]
      - [a flip chart, 翻页白板]
      - [the World Cafe method, 世界咖啡研讨法]
  - code: exam-prep-lecturer
    title: [Exam Prep Lecturer, 考试培训讲师]
    aliases: [civil service exam tutor, certification instructor, 公考讲师, 考研老师, 考证讲师, 面试培训老师]
    task:
      - [distilling the most tested points, 提炼高频考点]
      - [teaching fast elimination methods, 讲授快速排除的解题技巧]
      - [scoring a mock structured interview, 点评结构化面试模拟]
      - [designing a final sprint course, 设计考前冲刺课]
    problem:
      - [a sudden change in the exam syllabus, 考试大纲突然调整]
      - [a repeat candidate losing confidence, 多次落榜的学员失去信心]
      - [a disputed answer key, 参考答案引起争议]
    tool:
      - [a bank of past exam questions, 历年真题库]
      - [mock exam rankings, 模考排名数据]
      - [a syllabus mind map, 考点思维导图]
  - code: online-course-tutor
    title: [Online Course Tutor, 在线辅导老师]
    aliases: [online teacher, e-learning tutor, 网课老师, 线上老师, 学管师, 在线班主任]
    task:
      - [keeping a live online class interactive, 在直播课上带动互动]
      - [answering questions by voice message, 用语音为学员答疑]
      - [marking photographed assignments, 批改拍照上传的作业]
      - [calling families about course renewal, 回访家长沟通续报]
    problem:
      - [students logging in and walking away, 学员挂机不听课]
      - [a live lesson freezing, 直播课卡顿掉线]
      - [a falling course completion rate, 完课率持续下降]
    tool:
      - [a virtual classroom platform, 在线教室平台]
      - [a pen tablet for teaching, 教学手写板]
      - [a learner activity dashboard, 学情数据后台]
  - code: public-speaking-teacher
    title: [Public Speaking Teacher, 口才老师]
    aliases: [speech coach, debate coach, 口才培训师, 播音主持老师, 演讲教练]
    task:
      - [training clear diction, 训练学员吐字归音]
      - [teaching impromptu speaking, 教学员即兴表达]
      - [shaping a competition speech, 打磨学员的参赛演讲稿]
      - [coaching eye contact and gesture, 指导学员的眼神和手势]
    problem:
      - [a student freezing on stage, 学员上台紧张得说不出话]
      - [a sing-song reciting tone, 学员朗诵拿腔拿调]
      - [speech full of filler words, 学员说话口头禅太多]
    tool:
      - [tongue twisters, 绕口令]
      - [the PREP speech structure, PREP表达结构]
      - [video review of speeches, 演讲录像复盘]
