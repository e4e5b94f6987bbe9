title:
  en: Make decisions with data
  zh: 用数据做判断
summary:
  en: Keep a clean spreadsheet, avoid misleading numbers and present one clear finding.
  zh: 表格做规范，不被数字误导，把结论讲明白。
category: professional_skills
competency: problem_solving
points: 25
cover:
  motif: chart
  palette: violet
  backdrop: hills
lessons:
  - kind: video
    title:
      en: Start with the decision
      zh: 从要做的决定出发
    body:
      en: |
        “Have a look at the sales data” can take a week and change nothing. Settle three things before you open the file.
        - Decision: what will we do differently?
        - Measure: which number would tell us?
        - Threshold: what result would change our mind?
        > We’re deciding whether to stay open until ten. If the last hour’s gross profit is under the ¥180 that it costs, we’ll close at nine.
        ! Name the decision that one of your regular reports supports.
      zh: |
        “看一下销售数据”，可以看上一周却什么也不改变。打开表格之前，先定三件事。
        - 决定：看完之后，我们要改变什么？
        - 指标：哪个数字能回答这个问题？
        - 界线：结果是多少，我们就改主意？
        > 要定的是营业到不到十点。如果最后一小时的毛利低于 180 元的成本，就九点关门。
        ! 挑一份你定期做的报表，说出它支持的是什么决定。
  - title:
      en: Keep a tidy table
      zh: 把表格做规范
    body:
      en: |
        Most spreadsheet trouble comes from the layout. Use one row for each record, one column for each fact and a single header row. Do not merge cells or mix subtotals with data. Put the unit in the header, so that a cell holds 12 and not “12 boxes”.
        Keep the raw data untouched on its own sheet and calculate elsewhere. Before analysing, sort each column to see the extremes, and look for duplicates, blanks and two spellings of one name. A blank means unknown, which is not zero.
        > The columns are date, shop, product, quantity and amount in yuan. All months go in one sheet, and a pivot table makes the summary.
        ! Sort one of your columns and inspect the top and bottom five values.
      zh: |
        表格的麻烦，多半出在结构上。一行一条记录，一列一项信息，表头只占一行。不合并单元格，不把小计混在明细里。单位写在表头，单元格里填 12，而不是“12 箱”。
        原始数据单独放一张表，不要改动，计算放在别处。分析之前，逐列排序看看极端值，再查重复、空白和同名异写。空白表示不知道，不等于零。
        > 列是日期、门店、商品、数量、金额（元）。所有月份放在同一张表里，汇总交给数据透视表。
        ! 挑一列排个序，检查最大和最小的各五个值。
  - title:
      en: Four ways numbers mislead
      zh: 数字误导人的四种方式
    body:
      en: |
        Check these before you believe a finding, above all one that you like.
        - Averages: waits of 2, 2, 3, 3 and 40 minutes average 10, yet the median is 3. Look at both.
        - Missing totals: complaints doubled, but orders tripled, so the rate fell.
        - Small samples: “half of customers” may be two out of four.
        - Coincidence: sales rose after the new poster, but it was also a holiday week.
        The best defence is a fair comparison: a similar shop, over the same days, without the change.
        > Shops with the poster grew 12%, and shops without it grew 10%. So its effect is probably small.
        ! Take one figure from a recent report and ask: out of how many, and compared with what?
      zh: |
        相信一个结论之前先查这四点，越是合你心意的结论越要查。
        - 平均数：等候 2、2、3、3、40 分钟，平均是 10，中位数却是 3，两个都要看。
        - 缺少分母：投诉翻了一倍，但订单是原来的三倍，投诉率其实降了。
        - 样本太小：“一半的客户”可能只是四个人里的两个。
        - 巧合：换了海报后销量上涨，可那周正好是假期。
        最好的办法是公平对比：找一家情况相近、同一时段、没做改动的店。
        > 贴了海报的店增长 12%，没贴的增长 10%，所以海报的作用可能不大。
        ! 从最近的报告里挑一个数，问问：总数是多少？和谁比？
  - title:
      en: Present one finding
      zh: 讲清一个结论
    body:
      en: |
        Make the chart’s title the conclusion. “Sales by hour” makes the reader search; “The last hour loses money on weekdays” does not. Use a line for change over time and sorted bars for comparison, and start bars at zero. Colour the one thing that matters and leave the rest grey.
        Round the figures, name the source and period, and say what the data cannot tell you. Finish with a recommendation and a way to check it.
        > Over eight weeks, the last hour made about ¥110 on weekdays and ¥340 at weekends. I suggest closing at nine from Monday to Friday for a month. We don’t yet know about summer.
        ! Retitle one of your charts with a full sentence.
      zh: |
        把结论写成图表的标题。“分时段销售额”要读者自己找，“工作日最后一小时在亏钱”就一目了然。看趋势用折线图，比大小用排好序的条形图，条形要从零开始。只给重点上色，其余用灰色。
        数字适当取整，注明来源和时间范围，也说清数据回答不了什么。最后给出建议和验证办法。
        > 过去八周，最后一小时的毛利工作日约 110 元，周末约 340 元。建议周一到周五九点关门，先试一个月。夏季的情况还不清楚。
        ! 把你的一张图表的标题，改成一句完整的结论。
