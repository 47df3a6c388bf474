export default {
  listing: {
    toggle: "展示我的社团",
    offHint: "开启后，以下内容会显示在姊妹应用的搜索中。",
    onHint: "展示中。关闭后将从服务器删除。",
    space: "摊位号",
    description: "社团简介",
    images: "菜单图片",
    imagesHint: "最多 {{max}} 张。位置信息会被移除。",
    addImage: "添加图片",
    removeImage: "移除第 {{n}} 张图片",
    update: "更新展示内容",
    consentTitle: "要在姊妹应用中展示吗？",
    consentBody:
      "社团名称、活动及日期、摊位号、简介和所选图片将保存在我们的服务器上，姊妹应用的所有用户均可查看。不会发送库存和销售数据。可随时关闭并删除。",
    agree: "同意并展示",
    published: "已展示",
    withdrawn: "已删除展示内容",
  },
};
