export default {
  "checklist": {
    "progress": "已准备 {{done}} / {{total}}",
    "label": "添加携带物品",
    "add": "添加",
    "delete": "删除“{{label}}”",
    "deleteTitle": "要删除“{{label}}”吗？",
    "reset": "清除所有勾选",
    "emptyTitle": "清单是空的",
    "emptyBody": "在下方输入当天要带的物品。",
    "starter": {
      "ticket": "社团入场券",
      "stock": "商品和样刊",
      "change": "零钱（100、500、1,000 日元）",
      "cashBox": "零钱盒和托盘",
      "menu": "商品目录和价签",
      "cloth": "桌布",
      "poster": "海报和支架",
      "tools": "胶带、美工刀和笔",
      "battery": "充电宝和数据线",
      "food": "饮料和点心",
      "bags": "垃圾袋",
      "labels": "回寄用的快递单"
    }
  }
};
