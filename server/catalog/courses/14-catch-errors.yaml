title:
  en: Catch errors before they leave
  zh: 把差错拦在出手前
summary:
  en: Checklists and cross-checks that work even when you are tired.
  zh: 用清单和交叉核对，累的时候也不出错。
category: professional_skills
competency: attention_to_detail
points: 20
cover:
  motif: magnifier
  palette: teal
  backdrop: dots
lessons:
  - kind: video
    title:
      en: Build a short checklist
      zh: 做一张短清单
    body:
      en: |
        “Be more careful” fails on the day that you are tired. A checklist does not get tired.
        - Source: use errors that really happened.
        - Length: five to seven items.
        - Wording: each is an action with a yes or no answer.
        - Moment: just before the step that cannot be undone.
        > Before paying: the name matches the contract, the account matches our records, the amount matches the invoice, and the invoice is not already paid.
        ! Turn your last three mistakes into three checklist items.
      zh: |
        “下次细心点”，到了累的那天就不管用了。清单不会累。
        - 来源：来自真正发生过的差错。
        - 长度：五到七项。
        - 写法：每项都是能回答“是”或“否”的动作。
        - 时机：放在无法撤回的那一步之前。
        > 付款前：户名与合同一致，账号与档案一致，金额与发票一致，这张发票没有付过。
        ! 把你最近的三次差错，写成三条检查项。
  - title:
      en: Check numbers another way
      zh: 换个方法核数字
    body:
      en: |
        Repeating a calculation tends to repeat its error. Estimate first: 48 items at ¥210 should be near ¥10,000, so ¥100,800 is wrong at a glance.
        Then check by another route. Compare row totals with column totals, the record count before and after, this month with last. Watch units, tax and dates. If two totals differ by a multiple of nine, look for swapped digits, such as 54 and 45.
        > The export has 312 rows and the system shows 315. I’ll find those three before I send it.
        ! Add one independent total to a sheet that you use often.
      zh: |
        照原样再算一遍，往往把错误也重复一遍。先估算：48 件、单价 210 元，应该在一万上下，100800 一眼就知道不对。
        再换条路核对：横向合计对纵向合计，处理前后的条数对一对，本月和上月比一比。留意单位、含不含税和日期。两个合计的差是 9 的倍数时，查查有没有数字写反，比如 54 写成 45。
        > 导出的是 312 行，系统里是 315 条。找到这三条之前，我先不发。
        ! 给你常用的表格加一个独立的校验合计。
  - title:
      en: Proofread in passes
      zh: 分遍校对
    body:
      en: |
        You see what you meant to write. Make the text unfamiliar: wait ten minutes, read it aloud or view it on another screen.
        Make one pass for meaning, one for names, numbers and dates against their source, and one for attachments and recipients. Headings and text copied from an old document hide the most errors. Add the recipient last.
        > Could you check only the prices on page two against this quote? It should take three minutes.
        ! In your next notice, check that every date matches its day of the week.
      zh: |
        自己写的东西，看到的总是“想写的样子”。让它变陌生：放十分钟再看，读出声，或者换个屏幕。
        第一遍看意思，第二遍对照原始资料核对人名、数字和日期，第三遍看附件和收件人。标题和从旧文档复制来的内容最容易藏错。收件人留到最后再填。
        > 能帮我对着这份报价单，只核一下第二页的价格吗？三分钟就够。
        ! 下次发通知时，核对每个日期和星期是否对得上。
  - title:
      en: Design the error out
      zh: 让错误没机会发生
    body:
      en: |
        Keep an error log for two weeks, including the ones that you caught in time. Patterns appear: after interruptions, when retyping, between two similar items.
        Change the setup, not your willpower. Use a drop-down list instead of typing, store look-alike items apart, and keep one master file. When interrupted, mark your place and go back one step on your return.
        > Four of my six errors came from retyping order numbers. I now scan them, and have had none for two months.
        ! Find one thing that you retype, and remove the retyping.
      zh: |
        记两周差错日志，险些出错的也算。规律很快会出现：被打断之后、手工转录时、两样东西长得像时。
        要改的是环境，不是意志力。能下拉选择就不手输，相似的物品分开放，文件只留一个主版本。被打断时先做个记号，回来后退一步再继续。
        > 六次差错里有四次是手输订单号造成的。改成扫码以后，两个月没再错过。
        ! 找出一处你在手工转录的地方，想办法去掉它。
