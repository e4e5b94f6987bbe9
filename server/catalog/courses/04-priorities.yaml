title:
  en: Decide what comes first
  zh: 分清轻重缓急
summary:
  en: Time management for days with more tasks than hours.
  zh: 事情多、时间少的时候，怎样做好时间管理。
category: time_management
competency: planning
points: 20
cover:
  motif: clock
  palette: teal
  backdrop: rings
lessons:
  - kind: video
    title:
      en: Urgent is not important
      zh: 紧急不等于重要
    body:
      en: |
        The loudest task tends to win. Ask two things instead: what happens if it is never done, and what happens if it waits until tomorrow?
        - Important and urgent: do it now.
        - Important, not urgent: give it a time in your calendar.
        - Urgent, not important: do it briefly, in a batch.
        - Neither: drop it, and tell whoever is waiting.
        > Payroll closes at noon, so that is first. Friday’s audit file gets two hours after lunch. Messages wait until four.
        ! Sort today’s tasks into the four groups and drop one.
      zh: |
        催得最急的事，往往最先被做掉。不如先问两句：不做会怎样？明天再做会怎样？
        - 重要且紧急：马上做。
        - 重要不紧急：在日程里给它定个时间。
        - 紧急不重要：集中起来，快速处理。
        - 都不是：不做，并告知在等的人。
        > 工资表中午截止，先做它。周五的审计材料，午饭后留两小时。消息四点统一回。
        ! 把今天的任务分成四类，划掉其中一件。
  - title:
      en: Plan the day in ten minutes
      zh: 十分钟排好一天
    body:
      en: |
        Put every open task in one list, and write each as a next action. “Annual event” cannot be started; “ask three venues for a quote” can.
        Choose at most three that must be finished today, and put the hardest in your best hour. Fill only about two thirds of the day, because interruptions will take the rest. Plan at the end of the previous day, while you still remember where things stand.
        > 9:00 finish the quote. 10:30 call two overdue accounts. 14:00 draft the rota. Free after 15:30 for whatever comes up.
        ! Write tomorrow’s three tasks before you finish today.
      zh: |
        把所有待办放进同一张清单，每条都写成下一步动作。“筹备年会”没法下手，“向三家场地询价”就可以。
        挑出今天必须完成的事，最多三件，把最难的放在状态最好的时段。日程只排三分之二，剩下的留给突发情况。最好在前一天下班前排，那时你还记得每件事的进展。
        > 9:00 完成报价单；10:30 给两家逾期客户打电话；14:00 起草排班表；15:30 以后机动。
        ! 今天下班前，写好明天的三件事。
  - title:
      en: When two people both need it today
      zh: 两边都说“今天就要”
    body:
      en: |
        Saying yes to both only postpones the bad news. First ask what each deadline is for: “today” often means “before tomorrow’s meeting”, and part of the work may be enough.
        If they still collide, show the choice to the person who owns your time, with a recommendation. Then tell the other person yourself, and give a new date.
        > The tender and the sales report each need four hours. The tender closes at five, so I suggest doing it first and sending the report by noon tomorrow. Is that all right?
        ! Ask the owner of one current deadline what they will use the work for.
      zh: |
        两头都答应，只是把坏消息往后拖。先问清期限背后的用途：“今天要”常常是“明天开会前要”，而且也许先给一部分就够了。
        如果确实冲突，就带着建议请直属主管定夺。定了之后，亲自告知另一方，并给出新的时间。
        > 标书和销售报表各要四小时。标书五点截止，我建议先做标书，报表明天中午前交，您看可以吗？
        ! 挑一个手头的期限，问问对方拿到之后要做什么用。
  - title:
      en: A weekly review
      zh: 每周复盘二十分钟
    body:
      en: |
        Daily lists keep you busy; a weekly review checks that you are busy with the right things. Take twenty minutes on Friday.
        - Look back: what did you promise and not deliver?
        - Look sideways: whom are you waiting for? Remind them now.
        - Look ahead: which deadline in the next two weeks needs an early start?
        A task that you have moved three times is too big, unclear or unnecessary. Split it, ask about it or delete it.
        > I’ve moved the supplier review three times. On Monday I’ll only export last quarter’s delivery dates.
        ! Put a repeating review in your calendar.
      zh: |
        每日清单让你忙起来，每周复盘确保你没有瞎忙。周五花二十分钟就够。
        - 回头看：哪些答应了还没做到？
        - 看两边：在等谁的回复？现在就提醒一下。
        - 往前看：未来两周，哪件事需要提前动手？
        一件事推迟了三次，不是太大、太模糊，就是没必要。拆开它，问清它，或者删掉它。
        > 供应商评估已经拖了三次。周一我只做一步：导出上季度的到货日期。
        ! 在日历里设一个每周重复的复盘提醒。
