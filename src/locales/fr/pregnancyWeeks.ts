export const pregnancyWeeks = {
  week4: {
    baby: 'Il vient de s’installer dans votre ventre.',
    body: 'Vos règles ne viennent pas. Vous ne sentez peut-être rien d’autre.',
    advice: 'Faites un test de grossesse, à la pharmacie ou au centre de santé.',
  },
  week5: {
    baby: 'Son cœur et son cerveau commencent à se former.',
    body: 'Vos seins peuvent être tendus, et vous avez plus sommeil.',
    advice: 'Demandez le fer et l’acide folique au centre de santé.',
  },
  week6: {
    baby: 'Son cœur commence à battre.',
    body: 'Les nausées peuvent commencer, surtout le matin.',
    advice: 'Évitez le tabac et tout alcool, même le vin de palme et la bière de mil.',
  },
  week7: {
    baby: 'Ses bras et ses jambes commencent à pousser.',
    body: 'Certaines odeurs vous gênent. Vous avez plus de salive.',
    advice: 'Mangez peu à la fois, mais souvent. Si vous vomissez tout, allez au centre de santé.',
  },
  week8: {
    baby: 'Ses doigts se dessinent.',
    body: 'Vous urinez plus souvent. Cela ne doit pas brûler.',
    advice: 'Prévoyez votre première visite, même si votre ventre ne se voit pas.',
  },
  week9: {
    baby: 'Il bouge déjà, trop doucement pour que vous le sentiez.',
    body: 'Votre humeur peut changer vite. C’est courant.',
    advice: 'Demandez l’avis d’un soignant avant tout médicament ou toute tisane.',
  },
  week10: {
    baby: 'Ses principaux organes sont en place.',
    body: 'La fatigue peut être forte. Votre corps travaille beaucoup.',
    advice: 'Dormez chaque nuit sous une moustiquaire imprégnée.',
  },
  week11: {
    baby: 'Ses doigts et ses orteils sont bien séparés.',
    body: 'Vous pouvez être constipée ou ballonnée.',
    advice: 'Buvez souvent de l’eau potable. Mangez des fruits bien lavés.',
  },
  week12: {
    baby: 'Ses ongles commencent à pousser.',
    body: 'Les nausées vont souvent se calmer bientôt.',
    advice: 'Si ce n’est pas encore fait, allez à votre première visite cette semaine.',
  },
  week13: {
    baby: 'Il sait déjà avaler.',
    body: 'Le bas de votre ventre commence à s’arrondir.',
    advice: 'Demandez au centre de santé le traitement qui protège du paludisme.',
  },
  week14: {
    baby: 'Il fait ses premières grimaces.',
    body: 'L’appétit et la force reviennent souvent.',
    advice: 'Ajoutez à vos repas des haricots, des œufs ou du poisson bien cuits.',
  },
  week15: {
    baby: 'Ses os deviennent plus solides.',
    body: 'Vos gencives peuvent saigner un peu.',
    advice: 'Nettoyez vos dents doucement, matin et soir.',
  },
  week16: {
    baby: 'Il ouvre et ferme les mains.',
    body: 'Une ligne foncée peut apparaître sur votre ventre. Elle s’effacera.',
    advice: 'Demandez si votre vaccin contre le tétanos est à jour.',
  },
  week17: {
    baby: 'Il s’étire et se retourne.',
    body: 'Votre ventre grandit et peut tirer un peu sur les côtés.',
    advice: 'Faites-vous aider pour porter l’eau, le bois et les charges lourdes.',
  },
  week18: {
    baby: 'Ses oreilles sont en place.',
    body: 'Vous sentirez bientôt ses premiers mouvements, comme de petites bulles.',
    advice: 'Prévoyez une échographie avant 24 semaines.',
  },
  week19: {
    baby: 'Une crème blanche protège sa peau.',
    body: 'La tête peut tourner quand vous vous levez vite.',
    advice: 'Levez-vous doucement. Restez à l’ombre aux heures chaudes.',
  },
  week20: {
    baby: 'Il a fait la moitié du chemin.',
    body: 'Le haut de votre ventre arrive au nombril.',
    advice: 'C’est le moment de la deuxième visite. Emportez votre carnet.',
  },
  week21: {
    baby: 'Ses petits coups deviennent plus nets.',
    body: 'Votre dos peut fatiguer en fin de journée.',
    advice: 'Marchez un peu chaque jour, avec des chaussures plates.',
  },
  week22: {
    baby: 'Ses sourcils apparaissent.',
    body: 'La peau de votre ventre s’étire. Le beurre de karité peut l’adoucir.',
    advice: 'Mangez des feuilles vertes : gboma, moringa ou feuilles de patate.',
  },
  week23: {
    baby: 'Il dort et se réveille à son rythme.',
    body: 'Vous pouvez avoir des crampes aux jambes, la nuit.',
    advice: 'Si l’échographie n’est pas faite, demandez-la cette semaine.',
  },
  week24: {
    baby: 'Il commence à entendre les bruits de votre corps.',
    body: 'Vous pouvez avoir des brûlures d’estomac après les repas.',
    advice: 'Continuez le fer et l’acide folique chaque jour, loin du thé et du café.',
  },
  week25: {
    baby: 'Il peut sursauter quand il y a du bruit.',
    body: 'Vous le sentez bouger chaque jour.',
    advice:
      'Apprenez à connaître ses mouvements. S’il bouge moins, allez tout de suite au centre de santé.',
  },
  week26: {
    baby: 'Il entend votre voix. Vous pouvez lui parler.',
    body: 'Dormir devient moins facile.',
    advice: 'C’est le moment de la troisième visite. On contrôle votre sang et vos urines.',
  },
  week27: {
    baby: 'Il commence à ouvrir les yeux.',
    body: 'Vos pieds peuvent gonfler un peu le soir.',
    advice:
      'Reposez vos pieds en hauteur. Si le visage ou les mains gonflent, allez tout de suite au centre de santé.',
  },
  week28: {
    baby: 'Il pèse environ un kilo.',
    body: 'Le dernier trimestre commence. La fatigue peut revenir.',
    advice: 'Dormez sur le côté, avec un pagne plié entre les genoux.',
  },
  week29: {
    baby: 'Il a parfois le hoquet.',
    body: 'Votre estomac a moins de place. Faites de petits repas.',
    advice: 'Choisissez le centre de santé où vous accoucherez.',
  },
  week30: {
    baby: 'Son cerveau grandit vite.',
    body: 'Vous marchez plus lentement. Prenez votre temps.',
    advice: 'C’est le moment de la quatrième visite. Parlez de la protection contre le paludisme.',
  },
  week31: {
    baby: 'Ses bras et ses jambes s’arrondissent.',
    body: 'Un peu de lait jaune peut couler de vos seins. C’est normal.',
    advice: 'Mettez un peu d’argent de côté pour le transport et l’accouchement.',
  },
  week32: {
    baby: 'Il s’entraîne à respirer.',
    body: 'Votre ventre durcit parfois, sans douleur. Si cela fait mal et revient, allez au centre de santé.',
    advice: 'Trouvez qui pourra vous conduire à la maternité, de jour comme de nuit.',
  },
  week33: {
    baby: 'Il pèse environ deux kilos.',
    body: 'Votre bassin peut sembler lourd.',
    advice: 'Choisissez la personne qui vous accompagnera, et celle qui gardera la maison.',
  },
  week34: {
    baby: 'Ses poumons se préparent pour la naissance.',
    body: 'Vous avez besoin de plus de repos.',
    advice: 'C’est le moment de la cinquième visite. Faites vérifier votre tension.',
  },
  week35: {
    baby: 'Il a moins de place, mais il doit bouger autant.',
    body: 'Vous vous levez plus souvent la nuit pour uriner.',
    advice: 'Préparez votre sac : carnet, pagnes propres, savon, habits et bonnet de bébé.',
  },
  week36: {
    baby: 'Le plus souvent, il a maintenant la tête en bas.',
    body: 'Votre ventre peut descendre. Vous respirez mieux.',
    advice: 'C’est le moment de la sixième visite. On regarde la position de bébé.',
  },
  week37: {
    baby: 'Il est presque prêt à naître.',
    body: 'Le travail peut commencer : les douleurs sont régulières et de plus en plus fortes.',
    advice: 'Si le travail commence ou si vous perdez les eaux, partez à la maternité.',
  },
  week38: {
    baby: 'Il sait déjà téter.',
    body: 'Vos seins préparent le premier lait. Il est jaune et protège bébé.',
    advice: 'C’est le moment de la septième visite. Posez vos questions sur l’allaitement.',
  },
  week39: {
    baby: 'Il pèse environ trois kilos.',
    body: 'Vous pouvez être impatiente ou inquiète. Parlez-en à une proche.',
    advice: 'Gardez votre sac prêt et votre téléphone chargé.',
  },
  week40: {
    baby: 'Il peut arriver d’un jour à l’autre.',
    body: 'Peu de bébés naissent juste à la date prévue.',
    advice: 'C’est le moment de la huitième visite. Demandez quand revenir.',
  },
  week41: {
    baby: 'Il doit toujours bouger comme d’habitude.',
    body: 'La date prévue est passée. Bébé et vous devez être surveillés.',
    advice: 'Allez à la maternité aujourd’hui, même si tout semble aller bien.',
  },
  week42: {
    baby: 'Attendre plus longtemps devient risqué pour lui.',
    body: 'Les soignants peuvent aider le travail à commencer.',
    advice: 'Allez à la maternité maintenant, avec votre carnet et votre sac.',
  },
};
