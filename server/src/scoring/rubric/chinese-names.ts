const SURNAME =
  '[王李张刘陈杨黄赵吴徐孙朱胡郭何林罗郑梁宋唐韩冯邓曹彭肖田董潘袁蔡蒋杜魏吕丁沈姚卢姜崔谭]';
/** These surnames also start many ordinary words, so they need more context. */
const AMBIGUOUS_SURNAME = '[周马高白江方金石夏叶钱余]';
const ANY_SURNAME = `(?:${SURNAME}|${AMBIGUOUS_SURNAME})`;
const GIVEN_NAME = '[伟芳娜敏静丽强磊军洋勇艳杰娟涛秀霞英华萍玲芬燕彬鹏辉婷雪琳欣宇浩凯俊]';
const TITLE =
  '(?:师傅|经理|主任|主管|老师|老板|店长|组长|先生|男士|医生|护士|阿姨|哥|总(?![结共是体额数部])|工(?![作资程具人地厂时艺期序单]))';
const PERSON_INTRODUCER = '(?<=[叫请跟和找让问帮]|同事|告诉)';

const NAME = new RegExp(
  [
    // 李经理, but not 任何经理 or 每周经理
    `(?<![任如为每上下本这一提最很现奖对双甲乙])${ANY_SURNAME}${TITLE}`,
    // 小刘
    `[小老](?:${SURNAME}|[周马高])`,
    // 林志强
    `${SURNAME}(?:[志建晓小玉文国海春子雨]|${GIVEN_NAME})?${GIVEN_NAME}`,
    // 高峰 and 白雪, which are also words
    `${PERSON_INTRODUCER}${ANY_SURNAME}(?:${GIVEN_NAME}|[峰山河海飞野圆云天星阳超])(?![期时])`,
  ].join('|'),
  'g',
);

export const CANONICAL_NAMES = ['张伟', '王小明'];

/** Gives common forms of name one spelling of the same length, so that they segment alike. */
export function normalizeNames(text: string): string {
  return text.replace(
    NAME,
    (name) => CANONICAL_NAMES.find(({ length }) => length === name.length) ?? name,
  );
}
