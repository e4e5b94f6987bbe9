const SURNAME =
  '(?:欧阳|诸葛|司马|上官|[王李张刘陈杨黄赵吴徐孙朱胡郭何林罗郑梁宋唐韩冯邓曹彭肖田董潘袁蔡蒋杜魏吕丁沈姚卢姜崔谭])';
/** These surnames also start many ordinary words, so they need more context. */
const AMBIGUOUS_SURNAME = '[周马高白江方金石夏叶钱余]';
const ANY_SURNAME = `(?:${SURNAME}|${AMBIGUOUS_SURNAME})`;
const GIVEN_NAME =
  '[伟芳娜敏静丽强磊军洋勇艳杰娟涛秀霞英华萍玲芬燕彬鹏辉婷雪琳欣宇浩凯俊明红蓉悦梅雷桐青刚兰慧莉颖倩晨斌]';
const TITLE =
  '(?:师傅|经理|主任|主管|老师|老板|店长|组长|先生|医生|护士|阿姨|哥|总(?![结共是体额数部])|工(?![作资程具人地厂时艺期序单]))';
const PERSON_INTRODUCER = '(?<=[叫请跟和找让问帮]|同事|告诉)';
/** A surname after one of these is part of another word, as in 任何, 一张 and 行李. */
const NO_WORD_PREFIX = '(?<![任如为每上下本这一两几提最很现奖对双甲乙行纸紧森])';

const NAME = new RegExp(
  [
    // 李经理, but not 任何经理 or 每周经理
    `${NO_WORD_PREFIX}${ANY_SURNAME}${TITLE}`,
    // 小刘, 小红
    `[小老](?:${SURNAME}|[周马高])|小[明芳丽强]|小红(?![书花旗点])`,
    // 林志强
    `${NO_WORD_PREFIX}${SURNAME}(?:[志建晓小玉文国海春子雨]|${GIVEN_NAME})?${GIVEN_NAME}`,
    // 高峰 and 白雪, which are also words
    `${PERSON_INTRODUCER}${ANY_SURNAME}(?:${GIVEN_NAME}|[峰山河海飞野圆云天星阳超三四])(?![期时])`,
    // Common Uyghur, Tibetan and Mongolian names
    '买买提|(?:阿依)?古丽|艾力|阿里木|卓玛|扎西|次仁|巴特尔|其其格',
  ].join('|'),
  'g',
);

export const CANONICAL_NAME = '张伟';

/** Returns a pattern that matches every use of each name in `text`, or null if it has no name. */
export function createNamePattern(text: string): RegExp | null {
  const names = [...new Set(text.match(NAME))].sort((a, b) => b.length - a.length);
  return names.length > 0 ? new RegExp(names.join('|'), 'g') : null;
}
