title:
  en: Pay, overtime and leave
  zh: 工资、加班与休假
summary:
  en: Read your payslip, and know the overtime rates and your annual leave.
  zh: 看懂工资条，算清加班费和年休假。
category: workplace_rights
points: 30
cover:
  motif: coins
  palette: forest
  backdrop: steps
lessons:
  - kind: video
    title:
      en: Read your payslip
      zh: 看懂工资条
    body:
      en: |
        Wages must be paid in money, at least once a month, and in full. Check three parts.
        - Gross pay: base wage, allowances, bonus and overtime.
        - Deductions: your share of social insurance, housing fund and income tax.
        - Net pay: it should match your bank statement.
        Minimum wages are set locally, so look up the figure where you work.
        > There is a ¥300 deduction marked “other” this month. Could you tell me in writing what it is for?
        ! Save your last twelve payslips somewhere that you can reach after leaving.
        ~ General information about the law of mainland China, not legal advice. Local rules vary and laws change. For your own case, call 12333 or ask a lawyer.
      zh: |
        工资应当以货币形式按月足额支付。拿到工资条，核对三部分。
        - 应发：基本工资、津贴、奖金和加班费。
        - 扣除：个人缴纳的社保、住房公积金和个人所得税。
        - 实发：应与银行到账金额一致。
        最低工资标准由各地规定，请查询工作所在地的标准。
        > 这个月有一笔 300 元的“其他扣款”，能书面说明一下是什么吗？
        ! 把最近十二个月的工资条，存到离职后也能打开的地方。
        ~ 本课为中国大陆劳动法律的一般性介绍，不构成法律意见。各地规定不同，法规也会更新，具体问题请拨打 12333 或咨询律师。
  - title:
      en: Overtime rates
      zh: 加班费怎么算
    body:
      en: |
        The standard working time is eight hours a day and forty a week. Under that system, the Labour Law sets minimum rates for overtime that the employer arranges.
        - Working days: 150% of your wage.
        - Rest days: 200%, unless you are given time off instead.
        - Statutory holidays: 300%. Time off does not replace this.
        At ¥30 an hour, two extra hours on a Tuesday earn at least ¥90. Approved comprehensive or flexible working-hour systems have different rules, so check which one your contract names. Keep rotas, clock records and the message that asked you to stay.
        > To confirm: you need me on Saturday from nine to five. Should I record it as overtime or as time off in lieu?
        ! Log your real hours for one month.
        ~ General information about the law of mainland China, not legal advice. Local rules vary and laws change. For your own case, call 12333 or ask a lawyer.
      zh: |
        标准工时是每天八小时、每周四十小时。在标准工时制下，单位安排加班的，《劳动法》规定了最低支付标准。
        - 工作日延时：不低于工资的 150%。
        - 休息日：不能安排补休的，不低于 200%。
        - 法定休假日：不低于 300%，不能用补休代替。
        按时薪 30 元算，周二加班两小时至少应得 90 元。经批准实行综合计算工时制或不定时工作制的，规则不同，请看合同写的是哪一种。排班表、打卡记录和安排加班的消息都要留存。
        > 跟您确认一下：周六九点到五点需要我到岗，是按加班算，还是安排补休？
        ! 如实记录一个月的上下班时间。
        ~ 本课为中国大陆劳动法律的一般性介绍，不构成法律意见。各地规定不同，法规也会更新，具体问题请拨打 12333 或咨询律师。
  - title:
      en: Paid annual leave
      zh: 带薪年休假
    body:
      en: |
        You qualify after twelve months of continuous work. The number of days depends on your total working years, including those with earlier employers.
        - One year to under ten: 5 days.
        - Ten years to under twenty: 10 days.
        - Twenty years or more: 15 days.
        Statutory holidays and rest days do not count towards it. In the year that you join, it is worked out in proportion. If work prevents the employer from arranging it, and you agree, each untaken day is paid at 300% of your daily wage, which includes your normal pay for that day.
        > I have eleven years of work in total; here is my social insurance record. Could you update my leave to ten days?
        ! Add up your working years and check your balance.
        ~ General information about the law of mainland China, not legal advice. Local rules vary and laws change. For your own case, call 12333 or ask a lawyer.
      zh: |
        连续工作满十二个月，就可以享受带薪年休假。天数看累计工作年限，在以前单位的也算。
        - 满一年不满十年：5 天。
        - 满十年不满二十年：10 天。
        - 满二十年：15 天。
        法定休假日和休息日不计入年休假，入职当年按剩余天数折算。单位因工作需要、经你同意不安排休假的，未休天数按日工资的 300% 支付，其中包含正常工作期间的工资。
        > 我累计工龄十一年，这是社保缴费记录，麻烦把年假调整为十天。
        ! 算一算累计工龄，核对你的年假余额。
        ~ 本课为中国大陆劳动法律的一般性介绍，不构成法律意见。各地规定不同，法规也会更新，具体问题请拨打 12333 或咨询律师。
  - title:
      en: Social insurance
      zh: 社会保险
    body:
      en: |
        An employer must apply to register you for social insurance within thirty days of your start, and probation is no exception. It covers pension, medical care, unemployment, work injury and maternity. You and the employer both pay into the first three; only the employer pays for the last two.
        Contributions are a legal duty. A signed statement that you “voluntarily give them up” does not release the employer. Gaps can affect medical reimbursement and your years of pension contributions, so check the record yourself through the local social insurance service.
        > My record shows no contribution for April or May. Could you check, and tell me when they will be paid?
        ! Look up your record. Check the employer’s name, the months and the contribution base.
        ~ General information about the law of mainland China, not legal advice. Local rules vary and laws change. For your own case, call 12333 or ask a lawyer.
      zh: |
        单位应当自用工之日起三十日内为你申请办理社保登记，试用期也不例外。社保包括养老、医疗、失业、工伤和生育保险：前三项由单位和个人共同缴纳，后两项由单位缴纳。
        缴社保是法定义务，签了“自愿放弃社保”的声明，也不能免除单位的责任。断缴可能影响医保报销和养老保险缴费年限，最好通过当地社保渠道自己查一查。
        > 我查到四月和五月没有缴费记录，麻烦核实一下，大概什么时候能补上？
        ! 查询你的缴费记录，核对单位名称、月份和缴费基数。
        ~ 本课为中国大陆劳动法律的一般性介绍，不构成法律意见。各地规定不同，法规也会更新，具体问题请拨打 12333 或咨询律师。
