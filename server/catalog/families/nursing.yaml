family: nursing
industry: healthcare
competencies: [professional_knowledge, attention_to_detail, communication, teamwork, adaptability]
keyTerms:
  en: [assessment, vitals, handover, medication, infection, aseptic, escalate, monitor, document, patient, safety, protocol, verify, education]
  zh: [评估, 生命体征, 交接班, 查对, 医嘱, 无菌, 院感, 上报, 观察, 护理记录, 宣教, 安全, 抢救, 并发症]
questions:
  - competency: professional_knowledge
    en: Which early signs tell you that a patient is deteriorating, and what do you do first?
    zh: 哪些早期迹象会让你判断患者病情在恶化？你首先会做什么？
  - competency: professional_knowledge
    en: How do you prevent cross-infection as you move from one patient to the next?
    zh: 连续护理多位患者时，你怎样防止交叉感染？
  - competency: professional_knowledge
    en: How do you assess pain in someone who cannot describe it?
    zh: 患者无法表达时，你怎样评估疼痛？
  - competency: attention_to_detail
    en: What checks do you make before you give a high-alert medication?
    zh: 使用高警示药品之前，你会做哪些查对？
  - competency: attention_to_detail
    en: You realise that you have given the wrong dose. What do you do next?
    zh: 你发现自己给错了剂量，接下来会怎么做？
  - competency: attention_to_detail
    en: How do you keep nursing records accurate on a very busy shift?
    zh: 班上特别忙的时候，你怎样保证护理记录准确？
  - competency: communication
    en: A frightened patient refuses care that they need. How do you talk with them?
    zh: 患者因为害怕而拒绝必要的护理，你会怎么沟通？
  - competency: communication
    en: How do you make sure that a patient can follow your instructions at home?
    zh: 你怎样确认患者回家后能照你的宣教去做？
  - competency: communication
    en: A relative angrily accuses you of ignoring their loved one. How do you respond?
    zh: 家属生气地指责你不管患者，你会怎么回应？
  - competency: teamwork
    en: You doubt an order, and the doctor is impatient with your question. What do you do?
    zh: 你对医嘱有疑问，医生却很不耐烦，你会怎么做？
  - competency: teamwork
    en: What goes into a handover that the next nurse can rely on?
    zh: 怎样交班才能让接班护士心里有底？
  - competency: teamwork
    en: You see a senior colleague break aseptic technique. How do you handle it?
    zh: 你看到高年资同事违反无菌操作，会怎么处理？
  - competency: adaptability
    en: Three patients need you at the same moment. How do you decide who comes first?
    zh: 三位患者同时需要你，你怎样决定先后？
  - competency: adaptability
    en: You are moved to an unfamiliar unit for a shift. How do you work safely there?
    zh: 临时被调去不熟悉的科室支援，你怎样保证护理安全？
  - competency: adaptability
    en: Tell me about an emergency that overturned your plan for a shift.
    zh: 请讲一次突发情况打乱你当班安排的经历。
positions:
  - code: registered-nurse
    title: [Registered Nurse, 护士]
    aliases: [RN, staff nurse, ward nurse, nurse, general nurse, LPN, LVN, licensed practical nurse, enrolled nurse, travel nurse, general nursing, nursing, surgical nurse, 临床护士, 病房护士, 护师, 护理, 住院部护士]
    task:
      - [admitting a new patient to the ward, 为新入院患者做护理评估]
      - [inserting a peripheral IV catheter, 给患者穿刺静脉留置针]
      - [giving a blood transfusion, 为患者执行输血]
      - [inserting a urinary catheter, 给患者留置导尿管]
    problem:
      - [a patient falling on the way to the toilet, 患者如厕途中跌倒]
      - [fever and chills during an infusion, 患者输液时寒战发热]
      - [a needlestick injury, 发生针刺伤]
    tool:
      - [an infusion pump, 输液泵]
      - [the Braden scale, Braden压力性损伤评估量表]
      - [a bedside barcode scanner, 床旁扫码核对终端]
  - code: icu-nurse
    title: [ICU Nurse, 重症监护护士]
    aliases: [critical care nurse, intensive care nurse, ICU护士, 重症护士, 监护室护士]
    task:
      - [suctioning a ventilated patient, 给机械通气患者吸痰]
      - [titrating vasopressors, 调节血管活性药物的泵速]
      - [turning an intubated patient prone, 为插管患者翻至俯卧位]
      - [caring for a central venous line, 维护中心静脉导管]
    problem:
      - [an unplanned extubation, 发生非计划性拔管]
      - [a persistent high airway pressure alarm, 呼吸机持续高压报警]
      - [a delirious patient pulling at lines, 谵妄患者拉扯管路]
    tool:
      - [an arterial pressure transducer, 有创动脉压传感器]
      - [the RASS sedation scale, RASS镇静评分]
      - [a CRRT machine, 床旁血滤机]
  - code: emergency-nurse
    title: [Emergency Nurse, 急诊护士]
    aliases: [ER nurse, triage nurse, 急诊科护士, 急救护士, 分诊护士]
    task:
      - [triaging walk-in emergency patients, 对急诊患者预检分诊]
      - [assisting at a cardiac arrest, 配合抢救心搏骤停患者]
      - [performing gastric lavage after poisoning, 给中毒患者洗胃]
      - [transferring a critical patient to CT, 护送危重患者做CT]
    problem:
      - [a collapse in the waiting area, 候诊患者突然倒地]
      - [an intoxicated patient turning violent, 醉酒患者动手伤人]
      - [a failure to get venous access in shock, 休克患者建不起静脉通路]
    tool:
      - [a defibrillator, 除颤仪]
      - [a crash cart, 抢救车]
      - [an emergency triage scale, 急诊分诊分级标准]
  - code: operating-room-nurse
    title: [Operating Room Nurse, 手术室护士]
    aliases: [OR nurse, scrub nurse, theatre nurse, surgical tech, operating department practitioner, theatre practitioner, 器械护士, 巡回护士]
    task:
      - [setting up a sterile instrument table, 铺设无菌器械台]
      - [counting sponges and instruments, 清点手术敷料和器械]
      - [positioning a patient for surgery, 为患者摆放手术体位]
      - [handling surgical specimens, 留取并送检手术标本]
    problem:
      - [a missing needle before closure, 关腹前少了一枚缝针]
      - [a contaminated sterile field, 术中无菌区被污染]
      - [a patient becoming hypothermic during surgery, 患者术中出现低体温]
    tool:
      - [the surgical safety checklist, 手术安全核查表]
      - [an electrosurgical unit, 高频电刀]
      - [a pneumatic tourniquet, 气压止血仪]
  - code: pediatric-nurse
    title: [Pediatric Nurse, 儿科护士]
    aliases: [paediatric nurse, children's nurse, pediatric RN, 儿童护士, 小儿护士]
    task:
      - [starting an IV on a toddler, 给幼儿做静脉穿刺]
      - [checking a weight-based dose, 按体重核算患儿药量]
      - [giving a nebuliser to a crying child, 给哭闹患儿做雾化]
      - [assessing dehydration in an infant, 评估婴儿脱水程度]
    problem:
      - [a febrile seizure on the ward, 患儿在病房高热惊厥]
      - [a parent angry about a missed vein, 家长因穿刺失败而发火]
      - [a child spitting out medicine, 患儿把口服药吐出来]
    tool:
      - [the FLACC pain scale, FLACC疼痛量表]
      - [a pediatric early warning score, 儿童早期预警评分]
      - [a vein finder, 静脉显像仪]
  - code: neonatal-nurse
    title: [Neonatal Nurse, 新生儿科护士]
    aliases: [NICU nurse, newborn nurse, NICU护士, 新生儿护士]
    task:
      - [tube feeding a premature baby, 给早产儿管饲喂养]
      - [caring for a baby under phototherapy, 护理蓝光治疗的新生儿]
      - [guiding parents through kangaroo care, 指导家长做袋鼠式护理]
      - [collecting a heel-prick sample, 采集新生儿足跟血]
    problem:
      - [repeated apnea in a preterm baby, 早产儿反复呼吸暂停]
      - [a swollen abdomen after feeds, 新生儿喂奶后腹胀]
      - [a mismatched infant identity band, 新生儿腕带信息不符]
    tool:
      - [an infant incubator, 婴儿暖箱]
      - [a transcutaneous bilirubin meter, 经皮黄疸仪]
      - [a nasal CPAP circuit, 经鼻持续正压通气装置]
  - code: midwife
    title: [Midwife, 助产士]
    aliases: [nurse midwife, labor and delivery nurse, 产房护士, 产科护士, 助产师]
    task:
      - [monitoring progress in labour, 观察产程进展]
      - [attending a normal birth, 为顺产产妇接生]
      - [repairing a perineal tear, 缝合会阴裂伤]
      - [starting skin-to-skin contact after birth, 协助产后母婴早接触]
    problem:
      - [shoulder dystocia, 发生肩难产]
      - [a prolapsed umbilical cord, 发生脐带脱垂]
      - [a newborn not breathing at birth, 新生儿出生后没有呼吸]
    tool:
      - [a partograph, 产程图]
      - [a fetal Doppler, 多普勒胎心仪]
      - [the Apgar score, Apgar评分]
  - code: oncology-nurse
    title: [Oncology Nurse, 肿瘤科护士]
    aliases: [chemotherapy nurse, cancer nurse, 化疗护士, 肿瘤护士]
    task:
      - [administering intravenous chemotherapy, 输注化疗药物]
      - [changing a PICC dressing, 给PICC导管换药]
      - [accessing an implanted port, 穿刺输液港]
      - [teaching mouth care during cancer treatment, 指导放化疗患者护理口腔]
    problem:
      - [a chemotherapy extravasation, 化疗药物外渗]
      - [a blocked PICC line, PICC导管堵塞]
      - [severe vomiting after chemotherapy, 患者化疗后剧烈呕吐]
    tool:
      - [a cytotoxic spill kit, 化疗药物溢出处理包]
      - [an elastomeric chemotherapy pump, 便携式化疗泵]
      - [a cancer pain diary, 癌痛记录单]
  - code: dialysis-nurse
    title: [Dialysis Nurse, 血液透析护士]
    aliases: [hemodialysis nurse, renal nurse, 血透护士, 血液净化护士]
    task:
      - [cannulating an arteriovenous fistula, 穿刺动静脉内瘘]
      - [priming a dialysis circuit, 预冲透析管路]
      - [returning blood at the end of dialysis, 为透析患者回血下机]
      - [teaching fluid limits between dialysis sessions, 指导透析患者控制饮水]
    problem:
      - [a blood pressure drop during dialysis, 患者透析中血压骤降]
      - [a clotted dialyser, 透析器凝血]
      - [a dislodged venous needle, 透析中静脉针脱出]
    tool:
      - [a hemodialysis machine, 血液透析机]
      - [a dialysis run sheet, 透析治疗记录单]
      - [a dialysate conductivity meter, 透析液电导率检测仪]
  - code: psychiatric-nurse
    title: [Psychiatric Nurse, 精神科护士]
    aliases: [mental health nurse, psych nurse, 精神病院护士, 心理科护士]
    task:
      - [searching a ward for dangerous items, 排查病区危险物品]
      - [supervising psychiatric medication rounds, 看护精神科患者服药]
      - [calming an agitated inpatient, 安抚激越的住院患者]
      - [monitoring a patient in restraints, 监护保护性约束的患者]
    problem:
      - [a patient hiding tablets, 患者偷偷藏药]
      - [a patient absconding from a locked ward, 患者从封闭病房出走]
      - [a patient refusing food because of delusions, 患者因妄想而拒食]
    tool:
      - [a violence risk checklist, 暴力风险评估表]
      - [a close observation record, 重点患者巡视记录]
      - [verbal de-escalation techniques, 言语降阶技术]
  - code: outpatient-nurse
    title: [Outpatient Nurse, 门诊护士]
    aliases: [clinic nurse, practice nurse, infusion nurse, 诊所护士, 输液室护士, 体检护士]
    task:
      - [performing an antibiotic skin test, 给患者做抗生素皮试]
      - [giving an intramuscular injection, 给患者做肌内注射]
      - [running a busy infusion room, 照看满员的门诊输液室]
      - [preparing a treatment room for clinic, 做好治疗室开诊准备]
    problem:
      - [anaphylaxis after an injection, 患者注射后过敏性休克]
      - [two clinic patients with the same name, 两位门诊患者同名同姓]
      - [a patient speeding up their own drip, 患者自行调快滴速]
    tool:
      - [an anaphylaxis kit, 过敏急救盒]
      - [a clinic queue system, 门诊叫号系统]
      - [an outpatient infusion card, 门诊输液卡]
  - code: community-nurse
    title: [Community Nurse, 社区护士]
    aliases: [home health nurse, district nurse, health visitor, nurse practitioner, 上门护士, 网约护士, 公卫护士]
    task:
      - [making a first nursing visit at home, 做首次上门护理评估]
      - [changing a feeding tube at home, 上门更换胃管]
      - [vaccinating infants at a community clinic, 为社区婴幼儿接种疫苗]
      - [following up residents with hypertension, 随访辖区高血压居民]
    problem:
      - [a home too dirty for a sterile procedure, 居家环境不适合无菌操作]
      - [a housebound patient not answering the door, 居家患者敲门无人应答]
      - [a family missing repeated vaccine appointments, 家长多次错过接种预约]
    tool:
      - [a home visit bag, 出诊护理包]
      - [a resident health record, 居民健康档案]
      - [the childhood immunisation schedule, 儿童免疫规划程序表]
  - code: head-nurse
    title: [Head Nurse, 护士长]
    aliases: [nurse manager, charge nurse, nursing supervisor, ward sister, 护理部主任, 护理主管]
    competencies: [professional_knowledge, attention_to_detail, communication, teamwork, adaptability, leadership]
    task:
      - [drawing up a nursing roster, 编排护士班次]
      - [leading a nursing ward round, 主持护理查房]
      - [auditing nursing quality, 检查病区护理质量]
      - [signing off a new nurse for night duty, 考核新护士的夜班胜任力]
    problem:
      - [several nurses resigning in one month, 一个月内多名护士辞职]
      - [a rise in inpatient falls, 病区跌倒事件增多]
      - [a dispute over night shift allocation, 护士对夜班分配有意见]
    tool:
      - [nursing-sensitive quality indicators, 护理敏感质量指标]
      - [a nursing incident reporting system, 护理不良事件上报系统]
      - [a nursing skills matrix, 护士能级分层表]
  - code: wound-and-ostomy-nurse
    title: [Wound and Ostomy Nurse, 伤口造口护士]
    aliases: [wound care nurse, stoma nurse, 造口治疗师, 换药护士]
    task:
      - [staging a pressure injury, 判断压力性损伤分期]
      - [marking a stoma site, 做术前造口定位]
      - [debriding a chronic wound, 为慢性伤口清创]
      - [teaching a patient to change a stoma pouch, 教患者更换造口袋]
    problem:
      - [a stoma pouch that keeps leaking, 造口袋反复渗漏]
      - [a leg ulcer that will not heal, 下肢溃疡久不愈合]
      - [a stoma turning dark, 造口颜色发黑]
    tool:
      - [negative pressure wound therapy, 负压伤口治疗]
      - [an alginate dressing, 藻酸盐敷料]
      - [a compression bandage system, 压力绷带]
  - code: hospice-nurse
    title: [Hospice Nurse, 安宁疗护护士]
    aliases: [palliative care nurse, end of life nurse, 临终关怀护士, 舒缓护理护士]
    task:
      - [easing breathlessness at the end of life, 缓解临终患者的呼吸困难]
      - [preparing a family for the final hours, 帮助家属做好临终准备]
      - [providing care after death, 做遗体护理]
      - [discussing wishes for end-of-life care, 了解患者的临终意愿]
    problem:
      - [breakthrough pain in a dying patient, 临终患者出现爆发痛]
      - [relatives disagreeing about stopping feeding, 家属对停止喂食意见不一]
      - [a family afraid of morphine, 家属害怕使用吗啡]
    tool:
      - [a subcutaneous syringe driver, 皮下持续给药泵]
      - [the Edmonton symptom scale, 埃德蒙顿症状评估量表]
      - [an advance care plan, 预立医疗照护计划]
