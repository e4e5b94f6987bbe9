import type { ResumeEntry } from '../../src/modules/resumes/schemas.ts';
import type { InterviewOptions } from '../factories/interviews.ts';

export interface DemoProfile {
  displayName: string;
  cityCode: string;
  experienceYears: number;
  headline: string;
  skills: string[];
  interview: InterviewOptions;
  job?: Pick<ResumeEntry, 'title' | 'organization' | 'details'>;
}

export const POOL_PROFILES: DemoProfile[] = [
  {
    displayName: 'Wang Lei',
    cityCode: 'shanghai',
    experienceYears: 6,
    headline: 'Payment systems that stay up on the busiest day of the year',
    skills: ['Go', 'PostgreSQL', 'Kafka', 'Kubernetes'],
    interview: { positionCode: 'backend-developer', language: 'en', qualities: ['strong'] },
    job: {
      title: 'Senior Backend Developer',
      organization: 'Riverpay',
      details:
        'Cut checkout latency from 480 ms to 120 ms.\nLed four engineers through a ledger migration with no downtime.',
    },
  },
  {
    displayName: '陈思远',
    cityCode: 'hangzhou',
    experienceYears: 4,
    headline: '电商交易链路，经历过三次大促',
    skills: ['Java', 'Redis', '高并发', '微服务'],
    interview: { positionCode: 'backend-developer', language: 'zh', qualities: ['strong', 'fair'] },
    job: {
      title: '后端开发工程师',
      organization: '云集市',
      details: '重构订单服务，峰值吞吐提升 3 倍。',
    },
  },
  {
    displayName: 'Emma Zhou',
    cityCode: 'shanghai',
    experienceYears: 2,
    headline: 'API developer who writes the tests first',
    skills: ['Node.js', 'TypeScript', 'GraphQL'],
    interview: {
      positionCode: 'backend-developer',
      language: 'en',
      qualities: ['fair', 'strong', 'fair'],
    },
  },
  {
    displayName: '刘子墨',
    cityCode: 'beijing',
    experienceYears: 8,
    headline: '银行核心系统出身，带过十人团队',
    skills: ['Spring Boot', 'MySQL', '分布式事务'],
    interview: { positionCode: 'java-developer', language: 'zh', qualities: ['strong'] },
  },
  {
    displayName: 'Arjun Mehta',
    cityCode: 'remote',
    experienceYears: 5,
    headline: 'Data pipelines and internal tools',
    skills: ['Python', 'Airflow', 'AWS'],
    interview: {
      positionCode: 'python-developer',
      language: 'en',
      qualities: ['strong', 'strong', 'fair'],
    },
  },
  {
    displayName: '何雨桐',
    cityCode: 'chengdu',
    experienceYears: 0,
    headline: '应届生，独立上线过两款小程序',
    skills: ['React', 'Node.js', '小程序'],
    interview: { positionCode: 'full-stack-developer', language: 'zh', qualities: ['fair'] },
  },
  {
    displayName: 'Kevin Huang',
    cityCode: 'shenzhen',
    experienceYears: 11,
    headline: 'Low-latency trading infrastructure',
    skills: ['C++', 'Linux', 'Profiling'],
    interview: {
      positionCode: 'cpp-developer',
      language: 'en',
      transcripts: [
        'I profiled the order path, removed two allocations and cut latency by 30%.',
        null,
      ],
    },
  },
  {
    displayName: '张晓燕',
    cityCode: 'shanghai',
    experienceYears: 9,
    headline: '三甲医院 ICU 九年，带教新护士',
    skills: ['呼吸机管理', '急救', '带教'],
    interview: { positionCode: 'icu-nurse', language: 'zh', qualities: ['strong'] },
    job: {
      title: 'ICU 主管护师',
      organization: '浦江中心医院',
      details: '带教 24 名新护士。\n推动导管护理核查，感染率下降 40%。',
    },
  },
  {
    displayName: 'Sophie Tan',
    cityCode: 'singapore',
    experienceYears: 3,
    headline: 'Bilingual ward nurse, calm on night shifts',
    skills: ['Wound care', 'Triage', 'Mandarin'],
    interview: { positionCode: 'registered-nurse', language: 'en', qualities: ['strong', 'fair'] },
  },
  {
    displayName: '杨帆',
    cityCode: 'guangzhou',
    experienceYears: 5,
    headline: '擅长与患儿和家长沟通',
    skills: ['静脉穿刺', '健康宣教'],
    interview: { positionCode: 'pediatric-nurse', language: 'zh', qualities: ['fair', 'strong'] },
  },
  {
    displayName: '孙佳宁',
    cityCode: 'wuhan',
    experienceYears: 1,
    headline: '急诊轮转一年，可上夜班',
    skills: ['心肺复苏', '分诊'],
    interview: { positionCode: 'emergency-nurse', language: 'zh', qualities: ['weak', 'fair'] },
  },
  {
    displayName: 'Marcus Li',
    cityCode: 'shanghai',
    experienceYears: 10,
    headline: 'Grew three enterprise accounts past ¥20M a year',
    skills: ['Negotiation', 'SaaS', 'CRM'],
    interview: { positionCode: 'key-account-manager', language: 'en', qualities: ['strong'] },
  },
  {
    displayName: '周婷',
    cityCode: 'beijing',
    experienceYears: 7,
    headline: '从零组建华北销售团队',
    skills: ['团队管理', '渠道拓展', '招投标'],
    interview: {
      positionCode: 'sales-manager',
      language: 'zh',
      qualities: ['strong', 'fair', 'strong'],
    },
  },
  {
    displayName: '吴昊',
    cityCode: 'nanjing',
    experienceYears: 3,
    headline: '药学专业，熟悉江苏医院渠道',
    skills: ['学术推广', '客户维护'],
    interview: { positionCode: 'medical-sales-representative', language: 'zh', source: 'typed' },
  },
  {
    displayName: 'Olivia Guo',
    cityCode: 'suzhou',
    experienceYears: 1,
    headline: 'Moving from retail into B2B sales',
    skills: ['Cold calling', 'Excel'],
    interview: {
      positionCode: 'sales-representative',
      language: 'en',
      qualities: ['weak', 'fair', 'weak'],
    },
  },
];
