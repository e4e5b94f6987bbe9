title:
  en: Resignation, dismissal and disputes
  zh: 辞职、解雇与劳动争议
summary:
  en: Notice periods, severance pay, leaving documents and labour arbitration.
  zh: 提前通知、经济补偿、离职手续和劳动仲裁。
category: workplace_rights
points: 30
cover:
  motif: briefcase
  palette: slate
  backdrop: hills
lessons:
  - kind: video
    title:
      en: Resign properly
      zh: 依法辞职
    body:
      en: |
        The Labour Contract Law lets you resign by giving notice. It does not require the employer’s approval.
        - After probation: thirty days, in writing.
        - During probation: three days.
        Keep proof of delivery, and work normally until the last day. Resigning for personal reasons generally brings no severance. If you are leaving over unpaid wages or social insurance, get advice before writing a reason.
        > I give notice that I am ending my labour contract. My last working day will be 30 June. Please confirm receipt and arrange the handover.
        ! Count your notice period before agreeing a new start date.
        ~ General information about the law of mainland China, not legal advice. Local rules vary and laws change. For your own case, call 12333 or ask a lawyer.
      zh: |
        根据《劳动合同法》，劳动者提前通知即可解除合同，不需要单位批准。
        - 转正后：提前三十日，书面通知。
        - 试用期内：提前三日通知。
        保留送达凭证，正常工作到最后一天。因个人原因辞职，一般没有经济补偿。如果是因为欠薪或未缴社保而离职，写理由之前先咨询清楚。
        > 本人现通知解除劳动合同，最后工作日为 6 月 30 日。请确认收悉并安排交接。
        ! 答应新单位的入职日期之前，先算好通知期。
        ~ 本课为中国大陆劳动法律的一般性介绍，不构成法律意见。各地规定不同，法规也会更新，具体问题请拨打 12333 或咨询律师。
  - title:
      en: If you are let go
      zh: 被辞退时
    body:
      en: |
        An employer needs a legal ground to dismiss you, even during probation. Severance is due in several cases, including redundancy and an agreed termination that the employer proposed. It is not due for a lawful dismissal for serious misconduct.
        Severance is one month’s wage for each full year of service. A remainder of six months or more counts as a year, and a shorter one earns half a month. The wage is your average over the previous twelve months; caps apply to high earners. Three years and seven months therefore gives four months. For an unlawful dismissal, you may ask to continue the contract or claim twice the severance.
        > Please give me the decision and its reason in writing. I’d like to read it carefully before I sign anything.
        ! Work out your years of service and your twelve-month average wage.
        ~ General information about the law of mainland China, not legal advice. Local rules vary and laws change. For your own case, call 12333 or ask a lawyer.
      zh: |
        单位解除合同必须有法定理由，试用期也一样。经济性裁员、由单位提出并协商一致解除等情形，应当支付经济补偿；因严重违纪被依法解除的则没有。
        经济补偿按工作年限计算，每满一年支付一个月工资；六个月以上不满一年的按一年算，不满六个月的支付半个月。月工资指解除前十二个月的平均工资，高收入者有封顶规定。比如工作三年七个月，就是四个月工资。单位违法解除的，你可以要求继续履行合同，或主张二倍于经济补偿的赔偿金。
        > 请把公司的决定和理由书面给我，我想仔细看过再签字。
        ! 算一算你在本单位的工作年限和近十二个月的平均工资。
        ~ 本课为中国大陆劳动法律的一般性介绍，不构成法律意见。各地规定不同，法规也会更新，具体问题请拨打 12333 或咨询律师。
  - title:
      en: Documents and handover
      zh: 离职手续与交接
    body:
      en: |
        When the contract ends, the employer must issue a certificate of termination, and arrange the transfer of your file and social insurance within fifteen days. Your next employer will probably ask for the certificate.
        List what you hand over and have the list signed. Return equipment, and take no customer lists or company files. Check the final pay, including overtime and untaken annual leave. Read any sentence saying that there are “no further disputes” with care, since signing may settle your claims. If you did not choose to leave and have contributed for at least a year, ask about unemployment benefit.
        > Before I sign the settlement, could you itemise the final payment and give me the date on which it will be made?
        ! Write a leaving checklist: certificate, signed handover, final pay, social insurance.
        ~ General information about the law of mainland China, not legal advice. Local rules vary and laws change. For your own case, call 12333 or ask a lawyer.
      zh: |
        合同解除或终止时，单位应当出具证明，并在十五日内办理档案和社保关系转移手续。新单位通常会要这份离职证明。
        交接内容列成清单，请对方签字。归还设备，不要带走客户名单和公司文件。核对最后一笔工资，包括加班费和未休年假。看到“双方再无任何争议”之类的条款要格外留心，签了可能就不能再主张。非因本人意愿失业且缴费满一年的，可以咨询申领失业保险金。
        > 签结算单之前，麻烦列一下各项明细，并写明支付日期。
        ! 列一张离职清单：离职证明、交接签字、工资结算、社保转移。
        ~ 本课为中国大陆劳动法律的一般性介绍，不构成法律意见。各地规定不同，法规也会更新，具体问题请拨打 12333 或咨询律师。
  - title:
      en: Resolve a dispute
      zh: 发生争议怎么办
    body:
      en: |
        Start with a calm written request. If that fails, you can seek mediation, complain to the labour inspectorate or apply for labour arbitration. Arbitration is free of charge, and most disputes must go through it before a court will hear them.
        The time limit is generally one year from when you knew, or should have known, that your rights were infringed. For unpaid wages it does not run while you are still employed, but you must apply within a year of leaving. You can apply where the contract is performed or where the employer is located. Keep your contract, payslips, bank records, attendance records and original messages.
        > My wage for May, ¥7,200, was due on 10 June and has not arrived. Please confirm in writing when it will be paid.
        ! Put your own employment records in one place outside your work account.
        ~ General information about the law of mainland China, not legal advice. Local rules vary and laws change. For your own case, call 12333 or ask a lawyer.
      zh: |
        先心平气和地书面提出。不成，可以申请调解、向劳动保障监察机构投诉，或申请劳动仲裁。劳动仲裁不收费，多数争议须先经仲裁，才能向法院起诉。
        仲裁时效一般为一年，从知道或应当知道权利被侵害之日起算。在职期间因欠薪发生的争议不受此限，但离职后须在一年内提出。可以向合同履行地或单位所在地的仲裁委员会申请。合同、工资条、银行流水、考勤和原始聊天记录都要保存好。
        > 我五月份的工资 7200 元应于 6 月 10 日发放，至今未到账，请书面告知支付时间。
        ! 把你本人的劳动关系材料，集中存到工作账号之外的地方。
        ~ 本课为中国大陆劳动法律的一般性介绍，不构成法律意见。各地规定不同，法规也会更新，具体问题请拨打 12333 或咨询律师。
