title:
  en: Read your labour contract
  zh: 看懂劳动合同
summary:
  en: Written contracts, probation limits and the clauses to check before signing.
  zh: 书面合同、试用期上限，以及签字前必看的条款。
category: workplace_rights
points: 30
cover:
  motif: scales
  palette: indigo
  backdrop: steps
lessons:
  - kind: video
    title:
      en: Get it in writing
      zh: 一定要签书面合同
    body:
      en: |
        For full-time work, the Labour Contract Law requires a written contract within one month of your first day.
        - Late contract: an employer that delays for over a month, but under a year, owes double wages from the second month.
        - Your copy: you and the employer each keep one.
        - No deposit: an employer may not hold your ID card or take money as security.
        > I started three weeks ago and have not signed a contract yet. Could we do that this week?
        ! Find your copy and photograph every page.
        ~ General information about the law of mainland China, not legal advice. Local rules vary and laws change. For your own case, call 12333 or ask a lawyer.
      zh: |
        《劳动合同法》规定，全日制用工应当自用工之日起一个月内订立书面合同。
        - 逾期未签：用人单位超过一个月不满一年未签的，应每月支付二倍工资。
        - 各执一份：合同文本由单位和你各保存一份。
        - 不得收押金：单位不得扣押身份证，也不得要求担保或收取财物。
        > 我入职三周了，还没签劳动合同，这周方便办一下吗？
        ! 找出你那份合同，逐页拍照保存。
        ~ 本课为中国大陆劳动法律的一般性介绍，不构成法律意见。各地规定不同，法规也会更新，具体问题请拨打 12333 或咨询律师。
  - title:
      en: How long probation can be
      zh: 试用期最长多久
    body:
      en: |
        The limit depends on the length of the contract.
        - Under three months: no probation.
        - Three months to under one year: one month at most.
        - One year to under three years: two months at most.
        - Three years or more, or open-ended: six months at most.
        An employer may set probation with you only once, and it counts as part of the contract term. Pay may not fall below the local minimum wage, nor below 80% of the agreed wage or the employer’s lowest wage for that post.
        ! Compare your probation with your contract’s term.
        ~ General information about the law of mainland China, not legal advice. Local rules vary and laws change. For your own case, call 12333 or ask a lawyer.
      zh: |
        试用期的上限取决于合同期限。
        - 不满三个月：不得约定试用期。
        - 三个月以上不满一年：不得超过一个月。
        - 一年以上不满三年：不得超过二个月。
        - 三年以上或无固定期限：不得超过六个月。
        同一单位与同一劳动者只能约定一次试用期，且包含在合同期限内。试用期工资不得低于本单位相同岗位最低档工资的 80% 或合同约定工资的 80%，也不得低于当地最低工资标准。
        ! 对照合同期限，核对你的试用期。
        ~ 本课为中国大陆劳动法律的一般性介绍，不构成法律意见。各地规定不同，法规也会更新，具体问题请拨打 12333 或咨询律师。
  - title:
      en: Check before you sign
      zh: 签字前核对什么
    body:
      en: |
        A contract must state the parties, the term, the work and its location, hours and leave, pay, social insurance and labour protection.
        Check that the company named is the one that interviewed you. If it is a dispatch agency, the agency is your employer. Check that the wage matches the offer, and which part is fixed. Never sign with blanks left to be filled in later.
        > The offer says ¥8,000 a month, but the contract says ¥3,000 plus performance pay. Could we write in the agreed amount and how it is calculated?
        ! Underline the employer, location, term and wage in your contract.
        ~ General information about the law of mainland China, not legal advice. Local rules vary and laws change. For your own case, call 12333 or ask a lawyer.
      zh: |
        劳动合同应写明双方信息、期限、工作内容和地点、工时和休假、劳动报酬、社会保险、劳动保护等。
        先看甲方是不是面试你的那家公司；如果是劳务派遣公司，你的用人单位就是派遣公司。再看工资是否与录用通知一致，哪部分是固定的。留有空白的合同不要签。
        > 录用通知上是月薪 8000 元，合同写的是 3000 元加绩效。能把约定的金额和计算方式写进去吗？
        ! 在合同上画出用人单位、地点、期限和工资。
        ~ 本课为中国大陆劳动法律的一般性介绍，不构成法律意见。各地规定不同，法规也会更新，具体问题请拨打 12333 或咨询律师。
  - title:
      en: Penalties and non-compete clauses
      zh: 违约金与竞业限制
    body:
      en: |
        A contract may make you pay a penalty in only two cases.
        - Funded training: the employer paid for specialist training and you agreed a service period. The penalty cannot exceed the training cost for the part not yet served.
        - Non-compete: it applies only to senior managers, senior technical staff and others with a duty of confidentiality. It lasts two years at most, and the employer must compensate you monthly after you leave.
        > Which companies and regions does this clause cover, and what is the monthly compensation?
        ! Search your contract for “penalty” and “non-compete”.
        ~ General information about the law of mainland China, not legal advice. Local rules vary and laws change. For your own case, call 12333 or ask a lawyer.
      zh: |
        只有两种情形，合同才可以约定由劳动者承担违约金。
        - 专项培训：单位出资进行专业技术培训并约定了服务期。违约金不得超过服务期未履行部分应分摊的培训费用。
        - 竞业限制：限于高级管理人员、高级技术人员和其他负有保密义务的人员，最长二年，离职后单位须按月给予经济补偿。
        > 这一条具体限制哪些公司、哪些地区？每月补偿是多少？
        ! 在合同里找一找“违约金”和“竞业限制”。
        ~ 本课为中国大陆劳动法律的一般性介绍，不构成法律意见。各地规定不同，法规也会更新，具体问题请拨打 12333 或咨询律师。
