title:
  en: Turn effort into results
  zh: 把努力变成结果
summary:
  en: Set measurable goals, track the right number and recover when behind.
  zh: 目标可衡量，过程有抓手，落后能追回。
category: professional_skills
competency: results_orientation
points: 25
cover:
  motif: target
  palette: rose
  backdrop: rings
lessons:
  - kind: video
    title:
      en: Define the finish line
      zh: 先画出终点线
    body:
      en: |
        “I called the client” is an activity. “The client confirmed the order” is a result. A useful goal has four parts.
        - Measure: what will be counted.
        - Baseline: where it stands today.
        - Target: where it should be, and by when.
        - Limit: what must not get worse.
        > Cut the average repair wait from five days to three by June, without more repeat visits.
        ! Rewrite your main task this month in that form.
      zh: |
        “给客户打过电话了”是动作，“客户确认下单了”才是结果。有用的目标包含四个部分。
        - 指标：用什么来衡量。
        - 现状：现在是多少。
        - 目标：什么时候达到多少。
        - 底线：什么不能因此变差。
        > 六月底前，把平均维修等待时间从五天缩短到三天，返修率不上升。
        ! 按这个格式，改写你本月最重要的任务。
  - title:
      en: Work backwards to this week
      zh: 倒推到这一周
    body:
      en: |
        You cannot act on a quarterly total. Work back to something that you control. Suppose that you need 12 contracts, one demonstration in four becomes a contract, and one call in five becomes a demonstration. That is 48 demonstrations and 240 calls, or 20 calls a week for twelve weeks.
        Track the weekly number, since it warns you long before the total does. Check the ratios as well: if they are falling, more calls will not help.
        > I made 22 calls but booked only two demonstrations. Volume is fine, so I’m going to work on my opening.
        ! Calculate the one weekly number behind your goal.
      zh: |
        季度总目标没法直接下手，要倒推到你能控制的动作。假设要签 12 单，每四次演示成一单，每五通电话约到一次演示，那就需要 48 次演示、240 通电话，十二周里每周 20 通。
        盯住每周的数字，它比总数更早报警。转化率也要看：如果它在下降，光靠多打电话没有用。
        > 这周打了 22 通电话，只约到两次演示。量是够的，接下来我要改开场白。
        ! 算出你的目标背后，每周要完成的那个数字。
  - title:
      en: When you fall behind
      zh: 进度落后怎么办
    body:
      en: |
        At the halfway point, compare progress with the plan. If you are behind, longer hours at the same method seldom close the gap. Find the step where most is lost and change that.
        You have four levers: method, resources, scope and date. Report the gap while they can still be pulled. Never close it by bending the measure, such as marking unresolved tickets as done.
        > We’re at 35% with half the time gone. Most deals stall at contract review. With two hours of legal help a week I expect 90%; without it, about 70%.
        ! Forecast where your goal ends at the current pace.
      zh: |
        时间过半时，对照计划看进度。落后了，用老办法加班很难追回来。找到损失最大的那个环节，改它。
        能调的有四样：方法、资源、范围和期限。趁还调得动，及早报告差距。千万别在指标上做手脚，比如把没解决的工单标成已完成。
        > 时间过半，进度只有 35%，多数单子卡在合同审核。如果法务每周支持两小时，预计能完成 90%；否则大约 70%。
        ! 按现在的速度推算一下，你的目标最后能完成多少。
  - title:
      en: Finish and record it
      zh: 收好尾，记下来
    body:
      en: |
        The last tenth is where results leak away: the report that was sent but not read, the system installed but not used. Go back a week later and check that the benefit has arrived.
        Then record the before and after, your part and who helped. Five minutes a month gives you the evidence for a review, a pay rise or your next resume, at a time when you can still find the figures.
        > The wait is now 2.8 days, down from five, and repeat visits are unchanged. The biggest gain came from stocking the ten most-used parts in each van.
        ! Start a results log with one entry from last month.
      zh: |
        成果最容易漏在最后一成：报告发了没人看，系统装了没人用。一周后回头确认，效果是不是真的出现了。
        然后记下前后对比、你做了什么、谁帮了忙。每月花五分钟，述职、谈加薪、写简历时就有据可查，不必等到数据找不着了再回忆。
        > 等待时间从五天降到了 2.8 天，返修率持平。最见效的一招，是在每辆车上常备十种高频配件。
        ! 建一份成果记录，先补上个月的一条。
