title:
  en: Negotiate your offer
  zh: 谈好薪资和 Offer
summary:
  en: Research a salary range, compare offers and ask for more politely.
  zh: 摸清行情，算清总账，有礼有据地争取。
category: interviewing
points: 20
cover:
  motif: coins
  palette: sunset
  backdrop: beam
lessons:
  - kind: video
    title:
      en: Know your three numbers
      zh: 心里先有三个数
    body:
      en: |
        Look at ten adverts for the same role, city and experience, and ask two people in the trade. Then decide before anyone calls.
        - Floor: below this you will say no.
        - Target: a fair rate for your evidence.
        - Opening: a little above target, and still defensible.
        > Similar roles here pay ¥10,000 to ¥13,000 a month before tax. With my experience of running a shift, I’m looking for ¥12,000 to ¥13,000.
        ! Write down your three numbers. Keep the floor to yourself.
      zh: |
        看十份同岗位、同城市、同年限的招聘信息，再问两位同行。在对方来电之前，先定好三个数。
        - 底线：低于它就不去。
        - 目标：与你的能力相称的合理水平。
        - 开价：比目标略高，但讲得出依据。
        > 本地同类岗位税前月薪在 1 万到 1.3 万。我有带班经验，期望是 1.2 万到 1.3 万。
        ! 写下你的三个数，底线只留给自己看。
  - title:
      en: Compare the whole package
      zh: 算清全年总账
    body:
      en: |
        Compare guaranteed pay over a year. ¥10,000 for thirteen guaranteed months is ¥130,000. ¥11,000 of which 30% depends on performance guarantees only ¥92,400.
        Ask about pay during probation, the base and rate for social insurance and the housing fund, and the real working week. Six days instead of five is a fifth more time. Count the commute, and what you will be able to do after two years there.
        > How much of that is fixed? For the performance part, what did a typical person in this team receive last year?
        ! Work out the guaranteed yearly pay and the hourly rate for your current job or offer.
      zh: |
        比较时看全年的固定收入。月薪 1 万、保底十三薪，是 13 万；月薪 1.1 万但三成是绩效，保底只有 9.24 万。
        还要问清试用期工资、社保和公积金的缴费基数与比例，以及实际工作时间。单休比双休多上五分之一的班。通勤时间，以及两年后你能学到什么，也都要算进去。
        > 请问其中固定部分是多少？绩效部分，团队里中等水平的同事去年实际拿到多少？
        ! 算一算你现在的工作或手上的 Offer：全年保底多少，时薪多少。
  - title:
      en: Ask for more
      zh: 开口争取
    body:
      en: |
        The best moment is after they have chosen you and before you have accepted. Say that you want the job, name one figure, give a reason based on the work, and stop talking. Your rent is not a reason; what you can take on is.
        Raise all your points together. If the salary is fixed, ask about the grade, full pay during probation or a written review date. Never invent another offer or inflate your current pay.
        > I’d like to join. The role includes training new staff, which I’ve done for two years. If you can reach ¥12,500, I’m ready to accept today.
        ! Say your request aloud, then stay silent for five seconds.
      zh: |
        最好的时机，是对方已经选定你、而你还没答应的时候。先表明想加入，报一个明确的数，给出与工作有关的理由，然后等对方回应。房租贵不是理由，你能承担什么才是。
        所有诉求一次提完。薪资动不了，可以谈职级、试用期全薪，或书面约定调薪评估时间。不要编造别家的 Offer，也不要虚报现在的收入。
        > 我很想加入。这个岗位还要带新人，这方面我有两年经验。如果月薪能到 12500 元，我今天就可以确认。
        ! 把你的请求说出口，然后保持安静五秒钟。
  - title:
      en: Accept or decline well
      zh: 得体地接受或婉拒
    body:
      en: |
        Do not resign on a spoken promise. Get a written offer that shows the employer’s name, role, location, pay, probation and start date, and ask whether any condition, such as a background check, is still open.
        It is reasonable to ask for two or three days to decide. Once you accept, tell the other employers promptly. Decline briefly and warmly, as you may meet the same people again. An employer that asks you for a fee before you start is a reason to walk away.
        > Thank you for the offer and for your time. I’ve accepted a role that is closer to my plans, and wanted to tell you straight away. I hope we can stay in touch.
        ! Make a six-item checklist for your written offer.
      zh: |
        别凭一句口头承诺就辞职。拿到书面录用通知，核对单位名称、岗位、地点、薪资、试用期和入职日期，并问清是否还有背景调查等未完成的条件。
        要两三天时间考虑是合理的。一旦接受，尽快告知其他公司。婉拒要简短、客气，圈子不大，以后可能还会遇到。入职前就让你交钱的，直接放弃。
        > 感谢贵司的认可和这段时间的沟通。我接受了另一个更符合个人规划的机会，想第一时间告诉您，希望以后保持联系。
        ! 为录用通知列一张六项核对清单。
