title:
  en: Find the root cause
  zh: 找到问题的根源
summary:
  en: Define a problem, trace its cause and prove that the fix worked.
  zh: 界定问题、追查原因，并证明办法确实有效。
category: professional_skills
competency: problem_solving
points: 25
cover:
  motif: bulb
  palette: forest
  backdrop: beam
lessons:
  - kind: video
    title:
      en: Define the problem
      zh: 先把问题说清楚
    body:
      en: |
        “We need more staff” is a solution in disguise. A problem is a gap between what should happen and what does.
        - What: which measure is off, and by how much?
        - Where: where does it happen, and where does it not?
        - When: when did it start, and what changed then?
        > Since 3 May, 12% of night-shift orders ship late. The day shift is still at 2%.
        ! Describe one problem at work with a number and a date, and no solution.
      zh: |
        “人手不够”其实是伪装成问题的方案。问题，是“应该怎样”和“实际怎样”之间的差距。
        - 是什么：哪个指标不对，差多少？
        - 在哪里：哪里有问题，哪里没有？
        - 何时起：从什么时候开始，当时有什么变化？
        > 5 月 3 日以来，夜班订单有 12% 延迟发货，白班仍是 2%。
        ! 描述工作中的一个问题：要有数字和日期，不许带方案。
  - title:
      en: Keep asking why
      zh: 连续追问为什么
    body:
      en: |
        Orders are late. Why? Pickers wait for labels. Why? The printer jams. Why? The paper is damp. Why? Since May it has been stored by the loading door.
        Each answer must be something that you checked, by going to look or reading the records. Stop at a cause that you can change. “Someone was careless” is never the end: ask why the mistake was so easy to make.
        > If damp paper is the cause, a fresh box should stop the jams tonight. Let’s try that before we replace the printer.
        ! Ask why five times about your problem. Mark which answers are only guesses.
      zh: |
        订单为什么晚？拣货员在等面单。为什么等？打印机卡纸。为什么卡？纸受潮了。为什么受潮？五月起纸改放在装卸口旁边。
        每个答案都要到现场看过或查过记录，一直问到你能改变的原因为止。“有人粗心”不是终点，要接着问：为什么这个错这么容易犯？
        > 如果真是纸受潮，今晚换一箱新纸就不该再卡。先试试，再决定要不要换打印机。
        ! 对你的问题连问五个为什么，标出哪些答案还只是猜测。
  - title:
      en: Compare options
      zh: 比较几种方案
    body:
      en: |
        The first idea is rarely the best. List three, and include the cheapest one that might work. Choose the criteria before you score: effect, cost, time and how easily it can be undone.
        Separate containment from cure. Handwritten labels get tonight’s orders out, but only moving the paper stops it recurring. Decide reversible things quickly, and take your time over the rest.
        > We could buy a printer, add a packer or move the paper. Moving it is free and takes an hour, so I would start there.
        ! Write three options and the main drawback of your favourite.
      zh: |
        第一个想到的办法很少是最好的。列出三个，其中要有一个成本最低的。先定标准再比较：效果、成本、时间，以及错了能不能撤回。
        分清止血和根治。手写面单能让今晚的货发出去，但只有把纸挪走才不会再犯。能撤回的决定要快，不能撤回的要慎重。
        > 可以买打印机、加人，或者把纸换个地方放。挪纸不花钱，一小时就能办完，我建议先试这个。
        ! 写出三个方案，再写下你最看好的那个有什么缺点。
  - title:
      en: Prove it and keep it
      zh: 验证效果，固化做法
    body:
      en: |
        Before you change anything, write down the current figure and the figure that would count as success. Change one thing at a time, or you will not know what worked.
        Measure again over a fair period, including a busy day. Then make the fix independent of memory: update the checklist, label the shelf, name an owner. In an interview, tell it in this same order.
        > Late orders fell from 12% to 2% and stayed there for a month. Paper storage is now on the closing checklist.
        ! Set a date to re-measure something that you fixed recently.
      zh: |
        动手之前，先记下现在的数字，以及达到多少算成功。一次只改一处，否则不知道是哪一招起了作用。
        观察期要够长，最好包含一个高峰日。然后让新做法不依赖记性：更新检查表、贴好标识、明确负责人。面试时，也按这个顺序讲。
        > 延迟率从 12% 降到 2%，一个月没有反弹。纸张存放已经写进了收班检查表。
        ! 为你最近解决的一个问题，定一个复查日期。
