# The parts of the sample answers. Each story must fit any position.
topicOpenings:
  - en: When it comes to {topic}, I have a recent example.
    zh: 说到{topic}，我正好有个例子。
  - en: I've had to deal with {topic} quite often.
    zh: 关于{topic}，我工作中接触得不少。
  - en: I learned the most about {topic} in my last job.
    zh: 在{topic}这方面，上一份工作给我的体会最深。
  - en: Let me give you an example that involved {topic}.
    zh: 我讲一件跟{topic}有关的事吧。
generalOpenings:
  - en: I can give you an example from my last job.
    zh: 我举一个上一份工作中的例子。
  - en: Something like that has happened to me at work.
    zh: 类似的情况我在工作中遇到过。
  - en: One project comes to mind.
    zh: 我想到之前做过的一个项目。
times:
  - { en: Last March, zh: 去年三月 }
  - { en: Six months ago, zh: 半年前 }
  - { en: Last autumn, zh: 去年秋天 }
  - { en: In my second year, zh: 工作第二年 }
  - { en: Earlier this year, zh: 今年年初 }
vagueEndings:
  - { en: It went fine after that., zh: 后来就还算顺利。 }
  - { en: I think my manager was happy with it., zh: 我感觉主管还是比较满意的。 }
  - { en: In the end we sorted it out., zh: 最后问题也解决了。 }
weakOpenings:
  - { en: That happened once in my last job., zh: 上一份工作遇到过一次。 }
  - { en: I had something similar with my team last year., zh: 去年我们团队有过类似的情况。 }
  - { en: I remember one time at work., zh: 我记得工作中有过这么一回。 }
stories:
  communication:
    situation:
      en: '{time}, another department kept misunderstanding our updates, and work was being redone.'
      zh: '{time}，别的部门总是误解我们的通知，经常返工。'
    action:
      en: First I listened to their questions, and I explained the steps in plain words with one example.
      zh: 我先听了他们的疑问，再用大白话配上例子把步骤讲清楚。
    followUp:
      en: Then I asked them to repeat it back, because nodding isn't understanding, and I sent a one-page summary.
      zh: 然后我请对方复述一遍，因为点头不代表听懂，会后我又发了一页纸的要点确认。
    result:
      en: As a result, repeat questions fell from 15 a week to 3.
      zh: 结果重复的提问从每周15次降到了3次。
  teamwork:
    situation:
      en: '{time}, two colleagues were off sick a week before a deadline.'
      zh: '{time}，离交付还有一周，两位同事同时请了病假。'
    action:
      en: First I got the team together, and we divided the tasks by each person's strengths.
      zh: 我先把团队召集起来，按各自的长处重新分工。
    followUp:
      en: Then I took over the handover notes and helped our newest teammate for an hour a day, because she was the most stretched.
      zh: 然后我接手了交接记录，每天抽一小时帮新同事，因为她的压力最大。
    result:
      en: In the end we delivered all 24 items on time, and we kept the daily check-in.
      zh: 最后24项任务全部按时完成，每天碰头的做法也保留了下来。
  leadership:
    situation:
      en: '{time}, I was asked to lead five people who had missed their target twice.'
      zh: '{time}，我接手了一个五人小组，他们已经连续两次没完成目标。'
    action:
      en: First I met each of them, and I set one clear goal with an owner for every task.
      zh: 我先逐个谈话，再定下一个明确的目标，每项任务都落实到人。
    followUp:
      en: Then I coached the two juniors and gave feedback every Friday, because they were afraid to ask for help.
      zh: 然后我亲自带两位新人，每周五给一次反馈，因为他们之前不敢开口求助。
    result:
      en: Within three months we reached 110% of the target, and one of them was promoted.
      zh: 三个月后我们完成了目标的110%，其中一位还得到了晋升。
  problem_solving:
    situation:
      en: '{time}, the same fault kept coming back and nobody knew why.'
      zh: '{time}，同一个问题反复出现，谁也说不清原因。'
    action:
      en: First I compared three weeks of records, and I ruled out the possible causes one by one.
      zh: 我先对比了三周的记录，把可能的原因逐个排查。
    followUp:
      en: Then I traced the root cause to a step skipped at handover, and I tested a fix on a small scale, because I wanted proof first.
      zh: 然后我定位到根本原因是交接时漏了一步，先小范围验证了方案，因为我想拿数据说话。
    result:
      en: As a result, errors fell from 12 a month to 2.
      zh: 结果差错从每月12次降到了2次。
  planning:
    situation:
      en: '{time}, I had three deadlines in the same two weeks.'
      zh: '{time}，我有三项任务挤在两周内到期。'
    action:
      en: First I broke the work into steps, and I ranked them by priority and risk.
      zh: 我先把工作拆成小步骤，按轻重缓急排好优先级。
    followUp:
      en: Then I agreed a schedule with my manager, checked progress daily and kept two days spare, because suppliers are often late.
      zh: 然后我和主管确认了时间表，每天核对进度，还预留了两天余量，因为外部配合经常会延迟。
    result:
      en: One delivery did slip, but we finished all 3 a day early.
      zh: 中间确实有一项延误，但最后三项任务都提前1天完成了。
  adaptability:
    situation:
      en: '{time}, the requirements changed two days before we were due to finish.'
      zh: '{time}，离完成只剩两天，要求突然变了。'
    action:
      en: First I confirmed what had changed, and I adjusted the plan that same afternoon.
      zh: 我先确认到底哪些地方变了，当天下午就调整了计划。
    followUp:
      en: Then I switched to a simpler approach and told everyone affected, because we could reuse most of the work that way.
      zh: 然后我换了一个更简单的方案，并及时通知了相关同事，因为这样大部分成果还能用上。
    result:
      en: In the end we kept 70% of the work and met the original deadline.
      zh: 最后我们保住了70%的工作量，仍然按原定时间交付。
  customer_focus:
    situation:
      en: '{time}, a customer complained that we had let her down twice.'
      zh: '{time}，一位客户投诉我们连续两次没有兑现承诺。'
    action:
      en: First I listened and apologised, and I asked what she needed most.
      zh: 我先耐心听完并道歉，再问清她最在意的需求。
    followUp:
      en: Then I offered two options, gave her a firm time and followed up the next day, because the waiting had upset her most.
      zh: 然后我给出两个方案和明确的时间，第二天又主动回访，因为她最不满的是没人给答复。
    result:
      en: As a result she withdrew the complaint, and our satisfaction score rose from 82 to 94.
      zh: 结果她撤回了投诉，我们的满意度也从82分提高到了94分。
  integrity:
    situation:
      en: '{time}, I noticed a mistake of my own in a record that was already approved.'
      zh: '{time}，我发现一份已经通过审核的记录里有我自己的失误。'
    action:
      en: I reported it to my manager that morning, and I took responsibility for it.
      zh: 我当天上午就如实向主管汇报，并主动承担了责任。
    followUp:
      en: Then I corrected it by the proper procedure and rechecked 40 other records, because people rely on them being honest.
      zh: 然后我按规定流程做了更正，又复查了40份记录，因为别人要靠这些数据做决定。
    result:
      en: As a result we caught 2 more errors, and we passed the audit with no findings.
      zh: 结果又查出2处错误，后来的审计一次就通过了。
  learning:
    situation:
      en: '{time}, I was given a task that I had never done before.'
      zh: '{time}，我接到一项以前从没做过的任务。'
    action:
      en: First I studied the manual, and I asked an experienced colleague to show me.
      zh: 我先自学了操作手册，再向有经验的同事请教。
    followUp:
      en: Then I practised for 30 minutes a day, took notes and asked for feedback, because I learn fastest from my mistakes.
      zh: 然后我每天练习30分钟，记笔记、做复盘，因为从错误里学得最快。
    result:
      en: After three weeks I could do it alone, and my notes have since trained 4 new colleagues.
      zh: 三周后我就能独立完成了，我的笔记后来还用来培训了4位新同事。
  results_orientation:
    situation:
      en: '{time}, we were 20% behind our target with six weeks to go.'
      zh: '{time}，离考核只剩六周，我们的目标还差20%。'
    action:
      en: First I analysed the numbers, and I set myself a weekly goal.
      zh: 我先分析了数据，把目标分解到每一周。
    followUp:
      en: Then I dropped two low-value tasks and tracked progress every day, because most of the gap came from one slow step.
      zh: 然后我砍掉两项低效的工作，每天跟踪进度，因为差距主要出在一个环节上。
    result:
      en: In the end we improved output by 26% and beat the target.
      zh: 最后效率提升了26%，超额完成了目标。
  attention_to_detail:
    situation:
      en: '{time}, I spotted two figures that did not match during a final check.'
      zh: '{time}，我在最后检查时发现两个数字对不上。'
    action:
      en: First I stopped the handover, and I verified every item against the original record.
      zh: 我先暂停了交接，对照原始记录逐项核对。
    followUp:
      en: Then I wrote a 10-point checklist and asked a colleague to double-check, because small errors are easy to miss when tired.
      zh: 然后我整理了一份10项的检查清单，并请同事复核，因为人累的时候最容易漏掉细节。
    result:
      en: As a result, our error rate dropped from 4% to under 1%.
      zh: 结果我们的差错率从4%降到了1%以下。
  professional_knowledge:
    situation:
      en: '{time}, we had a case where the usual method did not meet the standard.'
      zh: '{time}，我们碰到一次按常规方法达不到标准的情况。'
    action:
      en: First I checked the specification, and I compared two methods for quality, cost and risk.
      zh: 我先查了相关规范，从质量、成本和风险三方面比较了两种做法。
    followUp:
      en: Then I chose the one we could test at each step and documented the procedure, because a late failure costs the most.
      zh: 然后我选了每一步都能验证的方案，并把流程写成文档，因为问题发现得越晚代价越大。
    result:
      en: As a result it passed review the first time and saved 5 hours a week.
      zh: 结果一次就通过了验收，每周还节省了5个小时。
