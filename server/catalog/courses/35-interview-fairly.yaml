title:
  en: Interview candidates fairly
  zh: 做一名公正的面试官
summary:
  en: "For hiring teams: structured questions, evidence and consistent scoring."
  zh: 写给招聘方：结构化提问，凭证据打分，标准一致。
category: interviewing
competency: leadership
points: 25
cover:
  motif: magnifier
  palette: indigo
  backdrop: steps
lessons:
  - kind: video
    title:
      en: Decide what you are looking for
      zh: 先想清楚要找什么人
    body:
      en: |
        Without agreed criteria, interviewers choose the person most like themselves. Write these before you meet anyone.
        - Results: three things to achieve in the first year.
        - Competencies: the four or five that those need.
        - Anchors: what a weak, adequate and strong answer contains.
        > Customer focus. Weak: quotes the policy. Adequate: solves the case. Strong: solves it, follows up and removes the cause.
        ! Write three anchors for one competency of your open position.
      zh: |
        没有事先约定的标准，面试官就会选最像自己的人。见候选人之前，先写下三样东西。
        - 成果：第一年要做成的三件事。
        - 能力：做成这些事所需的四五项能力。
        - 标尺：差、合格、优秀的回答各是什么样。
        > 客户导向。差：只会搬规定；合格：解决了问题；优秀：解决、回访，并消除了根源。
        ! 为在招岗位的一项能力，写出三档标尺。
  - title:
      en: Ask, then probe
      zh: 先提问，再追问
    body:
      en: |
        Ask every candidate the same main questions, so that you can compare answers. Ask about real events: “Are you good under pressure?” announces its own answer.
        The evidence is in the follow-up. What was your own part? Why that option? How was it measured? What would you change? Someone who did the work gets more specific with each question. Let them talk for most of the time, and allow silence, since a nervous start says little about the job.
        > Tell me about the last time that you couldn’t meet a deadline. When did you realise? Whom did you tell, and what exactly did you say?
        ! Write one main question and three probes for each competency.
      zh: |
        对每位候选人问同样的主问题，答案才有可比性。要问真实发生过的事，“你抗压能力强吗”这种问法，本身就把答案告诉了对方。
        证据藏在追问里：你本人做了哪部分？为什么选这个办法？怎么衡量的？重来一次会改什么？真正做过的人，越问越具体。把大部分时间留给对方，允许冷场，开头紧张说明不了工作能力。
        > 请讲讲你最近一次没能按期完成任务的经历。你是什么时候意识到的？告诉了谁？具体怎么说的？
        ! 为每项能力写一个主问题和三个追问。
  - title:
      en: Keep to the job
      zh: 只问与工作有关的事
    body:
      en: |
        Do not ask about marriage, plans for children, family background or where someone is from. These do not predict performance, they drive good people away, and some such questions are prohibited. If the job has a real demand, describe it to everyone and ask whether they can meet it.
        Watch your own shortcuts: a famous school, a shared home town, a confident manner. One strong impression tends to colour every other score. Write down what the person said and did, not how they made you feel.
        > This role involves about five days of travel a month, usually with a week’s notice. Can you meet that?
        ! Go through your usual questions and remove any that you would not ask every candidate.
      zh: |
        不要问婚育状况、生育计划、家庭背景和籍贯。这些预测不了工作表现，还会赶走优秀的人，其中一些问题更是明令禁止的。岗位确有要求，就对所有人如实说明，再问能否做到。
        也要提防自己的思维捷径：名校、老乡、谈吐自信。一个突出的印象，很容易影响其他所有评分。记录对方说了什么、做过什么，而不是你的感觉。
        > 这个岗位每月出差五天左右，一般提前一周通知，你可以接受吗？
        ! 检查你常问的问题，删掉那些不会对每个人都问的。
  - title:
      en: Score, decide and reply
      zh: 打分、决定、给答复
    body:
      en: |
        Score each competency straight after the interview, alone, with a quotation as evidence. Compare only afterwards, with the most senior person speaking last. Where scores differ, discuss the evidence instead of averaging it.
        Treat an automatic score as a way to decide what to read first. It works from a transcript, which can contain errors, and it cannot check whether a story is true. Watch the answers before you reject someone. Then reply to every candidate by the date that you gave.
        > Thank you for your time on Tuesday. We have chosen someone with more experience of export documents. Your example about the delayed shipment was strong, and we’d welcome another application.
        ! Rescore your last interview using only your written evidence.
      zh: |
        面试一结束就独立给每项能力打分，并附上一句原话作为证据。之后再一起讨论，级别最高的人最后发言。分数不一致时，要讨论证据，而不是取平均。
        自动评分适合用来决定先看谁。它依据的是文字记录，可能有识别错误，也无法核实经历的真假，所以淘汰之前请先看回答。最后，在承诺的日期前答复每一位候选人。
        > 感谢你周二来面试。我们最终选择了一位出口单证经验更丰富的候选人。你处理货物延误的例子很出色，欢迎以后再来应聘。
        ! 只凭书面记录的证据，给上一场面试重新打一次分。
