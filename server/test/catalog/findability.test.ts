import { expect, test } from 'vitest';
import { searchPositions } from '../../../common/src/positions/search.ts';
import { readCatalogSource } from '../../src/modules/catalog/source.ts';

const positions = readCatalogSource().families.flatMap(({ industry, positions: entries }) =>
  entries.map(({ code, title, aliases }) => ({
    id: code,
    title,
    aliases,
    industry,
    questionCount: 0,
  })),
);

const searchCodes = (text: string) => searchPositions(positions, text).map(({ id }) => id);

test.each([
  ['nurse', 'registered-nurse'],
  ['nurses', 'registered-nurse'],
  ['doctor', 'general-practitioner'],
  ['driver', 'delivery-van-driver'],
  ['teacher', 'primary-school-teacher'],
  ['sales', 'sales-representative'],
  ['HR', 'human-resources-specialist'],
  ['护士', 'registered-nurse'],
  ['医生', 'general-practitioner'],
  ['司机', 'delivery-van-driver'],
  ['老师', 'primary-school-teacher'],
  ['销售', 'sales-representative'],
])('the generic title "%s" leads with %s', (text, expectedCode) => {
  expect(searchCodes(text)[0]).toBe(expectedCode);
});

test.each([
  ['lorry driver', 'long-haul-truck-driver'],
  ['truck drivers', 'long-haul-truck-driver'],
  ['warehouse operative', 'order-picker'],
  ['shelf stacker', 'shelf-stocker'],
  ['waitress', 'restaurant-server'],
  ['kitchen porter', 'dishwasher'],
  ['part time cleaners', 'commercial-cleaner'],
  ['mailman', 'postal-carrier'],
  ['cop', 'police-officer'],
  ['carer', 'home-care-aide'],
  ['physio', 'physical-therapist'],
  ['supply teacher', 'substitute-teacher'],
  ['maths teacher', 'mathematics-teacher'],
  ['sparky', 'electrician'],
  ['apprentice electrician', 'electrician'],
  ['labourer', 'construction-laborer'],
  ['senior software developer', 'software-engineer'],
  ['front end dev', 'frontend-developer'],
  ['C# developer', 'dotnet-developer'],
  ['call centre agent', 'call-center-agent'],
  ['tax advisor', 'tax-accountant'],
  ['solicitor', 'litigation-lawyer'],
  ['realtor', 'real-estate-agent'],
  ['cabin crew', 'flight-attendant'],
  ['hairdresser', 'hair-stylist'],
  ['外卖小哥', 'food-delivery-rider'],
  ['滴滴司机', 'taxi-and-ride-hailing-driver'],
  ['开叉车', 'forklift-operator'],
  ['挖机师傅', 'excavator-operator'],
  ['保洁阿姨', 'commercial-cleaner'],
  ['夜班保安', 'security-guard'],
  ['兼职收银员', 'retail-cashier'],
  ['药店店员', 'pharmacy-sales-assistant'],
  ['后厨帮工', 'prep-cook'],
  ['奶茶店员', 'bubble-tea-maker'],
  ['流水线', 'general-factory-worker'],
  ['品管', 'quality-inspector'],
  ['泥工', 'bricklayer'],
  ['修车', 'auto-mechanic'],
  ['仓管', 'warehouse-keeper'],
  ['报关', 'customs-broker'],
  ['码农', 'software-engineer'],
  ['高级Java工程师', 'java-developer'],
  ['美工', 'e-commerce-designer'],
  ['淘宝客服', 'live-chat-agent'],
  ['卖保险', 'insurance-agent'],
  ['房产中介', 'real-estate-agent'],
  ['幼师', 'kindergarten-teacher'],
  ['空姐', 'flight-attendant'],
])('"%s" finds %s among the first three results', (text, expectedCode) => {
  expect(searchCodes(text).slice(0, 3)).toContain(expectedCode);
});
