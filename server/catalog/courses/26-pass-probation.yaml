title:
  en: Pass probation with confidence
  zh: 稳稳度过试用期
summary:
  en: A new employee’s plan for learning the job, winning early and being reviewed.
  zh: 新员工如何上手、做出成绩、顺利转正。
category: onboarding
competency: results_orientation
points: 20
cover:
  motif: chart
  palette: ocean
  backdrop: steps
lessons:
  - kind: video
    title:
      en: Plan three stages
      zh: 分三个阶段走
    body:
      en: |
        However long your probation is, divide it in three, and ask at the start how it will be assessed.
        - Learn: do the routine work with help.
        - Deliver: do it alone, at normal quality.
        - Improve: fix one small thing.
        > Could we write down the three things that I need to show by the end of probation, and check them halfway?
        ! Put a date and one visible result beside each stage.
      zh: |
        不管试用期多长，都分成三段，并在一开始就问清考核方式。
        - 上手：在别人指导下完成日常工作。
        - 独立：自己做，质量达到正常水平。
        - 改进：解决一个小问题。
        > 我们能不能把转正前要做到的三件事写下来，中途再对一次？
        ! 给每个阶段写上日期和一项看得见的成果。
  - title:
      en: Be reliable in small things
      zh: 小事上让人放心
    body:
      en: |
        Trust comes from a loop: confirm the task, report along the way, and say when it is finished. New employees most often skip the last step, and the manager is left wondering.
        When you receive a task, repeat the result and the deadline. Show a rough version early. If you will be late, say so before the deadline, with a new time. Keep every promise in one list, including those made in a corridor.
        > The supplier list is finished and in the team drive. Two of the 40 numbers no longer work; I’ve marked them and will have new ones tomorrow.
        ! Find a task that you finished without telling anyone, and report it.
      zh: |
        信任来自闭环：接到任务有确认，过程中有反馈，做完了有交代。新人最常漏掉最后一步，让主管一直悬着心。
        接任务时复述一遍成果和期限，尽早拿初稿对方向。要延期，就在到期之前说，并给出新的时间。答应过的事都记在一张清单上，走廊里随口应下的也算。
        > 供应商名单整理好了，放在团队网盘。40 个电话里有两个打不通，我已经标出来，明天补上新号码。
        ! 找一件做完了却没告诉任何人的事，补一句交代。
  - title:
      en: Find an early win
      zh: 拿下一个小成果
    body:
      en: |
        For a few weeks you can see the oddities that everyone else has stopped noticing. Write them down, but do not announce them. Ask why each exists, since some have good reasons.
        Choose one that annoys the team, takes less than a week and needs no budget. Ask its owner first, and do it only once your own work is in order. Updating the guide that you learned from is nearly always welcome.
        > I noted eight places where the setup guide is out of date. May I update it before the next person starts? You could check it in ten minutes.
        ! List three small annoyances and ask a colleague which matters most.
      zh: |
        刚来的几周，你能看到别人早已习以为常的别扭之处。先记下来，别急着发表意见。问问它们为什么存在，有些是有道理的。
        挑一件大家都嫌烦、一周内能做完、又不用花钱的事。先征得负责人同意，而且要在本职工作做好之后。更新你入职时用过的那份手册，几乎总是受欢迎的。
        > 我发现入职手册有八处已经过时了。下一位新同事来之前，我更新一版可以吗？您花十分钟过一眼就行。
        ! 列出三个小麻烦，问问同事哪个最值得解决。
  - title:
      en: Prepare for the review
      zh: 准备转正述职
    body:
      en: |
        No news is not always good news. Halfway through, ask directly whether you are on course, while there is time to change.
        For the final review, bring one page: the agreed goals, the result against each, one thing that you got wrong and corrected, and your plan for the next quarter. Leave out the list of everything that you attended. Use the period to assess them, too: are the work, pay and manager what you were promised?
        > If the review were today, would I pass? What is the one thing that you would most like to see improve?
        ! Draft the page now. The gaps show what to do with the remaining weeks.
      zh: |
        没有消息不一定是好消息。试用期过半时直接问一问，这时调整还来得及。
        转正述职准备一页纸：当初约定的目标、逐项的结果、一件做错并已改正的事、下季度的计划。不必罗列参加过哪些会。试用期也是你考察公司的时候：工作内容、薪资和主管，与当初说的一致吗？
        > 如果今天就考核，我能通过吗？您最希望我改进的一点是什么？
        ! 现在就起草这一页。写不出来的地方，就是剩下几周要补的。
