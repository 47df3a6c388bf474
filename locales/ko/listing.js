export default {
  listing: {
    toggle: "서클 게재하기",
    offHint: "켜면 아래 내용이 자매 앱 검색에 표시됩니다.",
    onHint: "게재 중입니다. 끄면 서버에서 삭제됩니다.",
    space: "부스 번호",
    description: "서클 소개",
    images: "메뉴 이미지",
    imagesHint: "최대 {{max}}장. 위치 정보는 제거됩니다.",
    addImage: "이미지 추가",
    removeImage: "{{n}}번째 이미지 빼기",
    update: "게재 내용 업데이트",
    consentTitle: "자매 앱에 게재할까요?",
    consentBody:
      "서클 이름, 행사와 날짜, 부스 번호, 소개, 선택한 이미지가 서버에 저장되며 자매 앱에서 누구나 볼 수 있습니다. 재고와 매출은 보내지 않습니다. 언제든 꺼서 삭제할 수 있습니다.",
    agree: "동의하고 게재",
    published: "게재했습니다",
    withdrawn: "게재를 삭제했습니다",
  },
};
