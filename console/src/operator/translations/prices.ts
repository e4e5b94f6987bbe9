import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const prices = defineTranslations({
  en: {
    subtitle: 'A new price applies to new orders. Existing orders keep their amount.',
    item: 'Item',
    price: 'Price',
    inYuan: 'Price in yuan',
    invalid: 'Enter a price from 0.01 to 100,000, without commas',
    names: {
      quota_10: '10 downloads',
      quota_50: '50 downloads',
      quota_200: '200 downloads',
      identity: 'Identity check',
      education: 'Education check',
      employment: 'Employment history check',
      court_records: 'Court records check',
      outsourcing_hire: 'Each outsourced hire',
    },
  },
  zh: {
    subtitle: '新价格只适用于新订单，已有订单金额不变。',
    item: '项目',
    price: '价格',
    inYuan: '价格（元）',
    invalid: '请输入 0.01 到 100000 之间的价格',
    names: {
      quota_10: '10 次下载',
      quota_50: '50 次下载',
      quota_200: '200 次下载',
      identity: '身份核验',
      education: '学历核验',
      employment: '工作履历核实',
      court_records: '司法记录查询',
      outsourcing_hire: '招聘外包（每人）',
    },
  },
});
