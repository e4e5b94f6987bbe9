# The starter rewards, by code. Each is added once; after that, operators manage it in the console.
priority-resume-coaching:
  kind: service
  audience: candidate
  icon: document
  cost: 20
  stock: 500
  name:
    en: Priority resume coaching
    zh: 简历优先辅导
  description:
    en: Go to the front of the queue. An HR expert reads your resume and tells you what to change.
    zh: 无需排队，由 HR 专家逐条阅读你的简历并给出修改建议。
interview-debrief:
  kind: service
  audience: candidate
  icon: chat
  cost: 40
  stock: 300
  name:
    en: Interview debrief
    zh: 面试复盘
  description:
    en: Attach one of your reports. An HR expert watches your answers and tells you how they come across.
    zh: 附上一份面试报告，HR 专家会看完你的回答，告诉你面试官的真实感受。
career-consultation:
  kind: service
  audience: candidate
  icon: compass
  cost: 80
  stock: 200
  name:
    en: Career consultation
    zh: 职业规划咨询
  description:
    en: Talk an offer, a change of field or a pay negotiation through with an HR expert.
    zh: 选 offer、转行、谈薪资，和 HR 专家一对一聊清楚。
priority-hr-consultation:
  kind: service
  audience: employer
  icon: shield
  cost: 30
  stock: 300
  name:
    en: Priority HR consultation
    zh: 用工问题优先咨询
  description:
    en: Go to the front of the queue with a question on contracts, probation or dismissal.
    zh: 劳动合同、试用期、解除关系等问题，由 HR 专家优先解答。
notebook:
  kind: gift
  audience: all
  icon: book
  cost: 120
  stock: 100
  name:
    en: Interview notebook
    zh: 面试笔记本
  description:
    en: An A5 hardcover notebook for the stories that you want to tell.
    zh: A5 硬壳笔记本，记下你想讲给面试官的故事。
tote-bag:
  kind: gift
  audience: all
  icon: bag
  cost: 180
  stock: 60
  name:
    en: Canvas tote bag
    zh: 帆布托特包
  description:
    en: Heavy canvas with room for a laptop and your documents.
    zh: 加厚帆布，装得下电脑和求职材料。
travel-mug:
  kind: gift
  audience: all
  icon: cup
  cost: 240
  stock: 50
  name:
    en: Insulated travel mug
    zh: 随行保温杯
  description:
    en: A 350 ml steel mug with a leakproof lid.
    zh: 350 毫升不锈钢杯，密封防漏。
clip-on-light:
  kind: gift
  audience: all
  icon: light
  cost: 300
  stock: 30
  name:
    en: Clip-on video light
    zh: 夹式补光灯
  description:
    en: A rechargeable light that clips to your phone for video calls.
    zh: 可充电，夹在手机上即可为视频通话补光。
earphones:
  kind: gift
  audience: all
  icon: headset
  cost: 450
  stock: 20
  name:
    en: Earphones with microphone
    zh: 带麦有线耳机
  description:
    en: USB-C earphones that keep your voice clear in a noisy room.
    zh: USB-C 接口，嘈杂环境里也能收音清晰。
